import {readFileSync} from 'node:fs';
import {create, type Font} from 'fontkit';

const FILES = {
  regular: 'dejavu-fonts-ttf/ttf/DejaVuSans.ttf',
  bold: 'dejavu-fonts-ttf/ttf/DejaVuSans-Bold.ttf',
  /** Plain, but it has the scripts that the others lack, such as Chinese and Korean. */
  anyScript: '@fontsource/unifont/files/unifont-latin-400-normal.woff2',
};

// Opened once for a whole export: parsing a font takes longer than laying out a page.
const opened: Partial<Record<keyof typeof FILES, Font>> = {};

function open(face: keyof typeof FILES): Font {
  return (opened[face] ??= create(
    readFileSync(require.resolve(FILES[face])),
  ) as Font);
}

function spellMissing(font: Font, text: string): string {
  return text.replace(/[^\n -~]/gu, character => {
    const codePoint = character.codePointAt(0) ?? 0;
    return font.hasGlyphForCodePoint(codePoint)
      ? character
      : `[U+${codePoint.toString(16).toUpperCase()}]`;
  });
}

/** Chooses a font that can show the text, and returns the text to draw. A character that no font has is drawn as its number. */
export function chooseFont(
  pdf: PDFKit.PDFDocument,
  weight: 'regular' | 'bold',
  given: string,
): string {
  const text = given.normalize().replace(/\r\n?/g, '\n').replaceAll('\t', ' ');
  const shown = spellMissing(open(weight), text);
  const face =
    shown !== text &&
    spellMissing(open('anyScript'), text).length < shown.length
      ? 'anyScript'
      : weight;
  // PDFKit takes an opened font, though its types do not say so.
  pdf.registerFont(face, open(face) as unknown as Buffer).font(face);
  return spellMissing(open(face), text);
}
