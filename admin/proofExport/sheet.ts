import {buffer} from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import {chooseFont} from './fonts';

const MARGIN = 48;
const GAP = 10;
export const INK = {
  text: '#0F172A',
  muted: '#475569',
  brand: '#152D5E',
  danger: '#B91C1C',
  rule: '#CBD5E1',
};

interface Cell {
  text: string;
  /** Of the page's width. */
  share?: number;
  size?: number;
  bold?: boolean;
  color?: string;
}

export interface Picture {
  /** `null` leaves the frame empty. */
  data: Buffer | null;
  caption: string;
}

/** Letter pages that fill from the top down. */
export class Sheet {
  /** PDFKit never finishes a file in which a picture failed, so a sheet with any must be drawn again. */
  readonly failedPictures: Buffer[] = [];
  private readonly pdf: PDFKit.PDFDocument;
  private readonly width: number;

  constructor(title: string) {
    this.pdf = new PDFDocument({
      size: 'LETTER',
      margin: MARGIN,
      bufferPages: true,
      font: '',
      info: {Title: title, Creator: 'Porchlight'},
    });
    this.width = this.pdf.page.width - 2 * MARGIN;
  }

  /** Cells side by side. Only the last may be taller than a page. */
  row(cells: Cell[]): void {
    const {pdf} = this;
    const height = Math.max(
      ...cells.map(cell => pdf.heightOfString(...this.prepare(cell))),
    );
    const top = this.makeRoom(height);
    const {page} = pdf;
    let left = MARGIN;
    for (const cell of cells) {
      const [text, options] = this.prepare(cell);
      pdf.fillColor(cell.color ?? INK.text).text(text, left, top, options);
      left += this.width * (cell.share ?? 1);
    }
    pdf.y = (pdf.page === page ? top + height : pdf.y) + 4;
  }

  rule(): void {
    const {pdf} = this;
    pdf
      .moveTo(MARGIN, pdf.y)
      .lineTo(MARGIN + this.width, pdf.y)
      .lineWidth(0.5)
      .stroke(INK.rule);
    pdf.y += 5;
  }

  /** Stays on the same page as the `following` points below it. */
  heading(text: string, following: number = 30): void {
    this.pdf.y = this.makeRoom(following + 32) + GAP;
    this.row([{text, size: 11, bold: true, color: INK.brand}]);
    this.rule();
  }

  /** One or two, each half a page wide. */
  pictures(pictures: Picture[], height: number): void {
    const {pdf} = this;
    const top = this.makeRoom(height + 36);
    const width = this.width / 2 - GAP;
    pictures.forEach(({data}, index) => {
      const left = MARGIN + (index * this.width) / 2;
      pdf.rect(left, top, width, height).lineWidth(0.5).stroke(INK.rule);
      if (data) {
        try {
          pdf.image(data, left + 1, top + 1, {
            fit: [width - 2, height - 2],
            align: 'center',
            valign: 'center',
          });
        } catch {
          this.failedPictures.push(data);
        }
      }
    });
    pdf.y = top + height + 4;
    this.row(
      pictures.map(({caption}) => ({
        text: caption,
        share: 0.5,
        size: 6,
        color: INK.muted,
      })),
    );
  }

  finish(footer: string): Promise<Buffer> {
    const {pdf} = this;
    const {count} = pdf.bufferedPageRange();
    for (let page = 0; page < count; page++) {
      pdf.switchToPage(page);
      const [text] = this.prepare({
        text: `${footer} · Page ${page + 1} of ${count}`,
        size: 7,
      });
      pdf
        .fillColor(INK.muted)
        .text(text, MARGIN, pdf.page.height - 34, {lineBreak: false});
    }
    pdf.end();
    return buffer(pdf);
  }

  private prepare({
    text,
    share = 1,
    size = 9,
    bold,
  }: Cell): [string, PDFKit.Mixins.TextOptions] {
    const shown = chooseFont(this.pdf, bold ? 'bold' : 'regular', text);
    this.pdf.fontSize(size);
    // With any `features`, a line is laid out whole, which puts right-to-left words in their order.
    const rightToLeft = /^[\p{sc=Arabic}\p{sc=Hebrew}\p{M}\p{P}\s]+$/u.test(
      shown,
    );
    return [
      shown,
      {width: this.width * share - GAP, features: rightToLeft ? [] : undefined},
    ];
  }

  private makeRoom(height: number): number {
    const {pdf} = this;
    if (pdf.y + height > pdf.page.maxY()) {
      pdf.addPage();
    }
    return pdf.y;
  }
}
