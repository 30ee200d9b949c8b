import type {Page} from '@playwright/test';

/** The words on the screen in front that run off its side, or are broken in two for want of room. */
export function misfits(page: Page) {
  return page.evaluate(() => {
    const front = document.querySelector('[aria-modal]') ?? document.body;
    const texts = document.createTreeWalker(front, NodeFilter.SHOW_TEXT);
    const range = document.createRange();
    const found: string[] = [];

    function slides(element: Element | null): boolean {
      return (
        element !== null &&
        (getComputedStyle(element).overflowX === 'auto' ||
          slides(element.parentElement))
      );
    }

    while (texts.nextNode()) {
      const text = texts.currentNode as Text;
      const holder = text.parentElement as Element;
      const shortened = getComputedStyle(holder).textOverflow === 'ellipsis';
      if (
        holder.closest('[aria-hidden=true] *') ||
        shortened ||
        slides(holder)
      ) {
        continue;
      }
      // A longer word may be wider than the phone.
      for (const word of text.data.matchAll(
        /(?<![\p{L}\d])\p{L}{1,12}(?![\p{L}\d])/gu,
      )) {
        range.setStart(text, word.index);
        range.setEnd(text, word.index + word[0].length);
        const boxes = [...range.getClientRects()];
        if (boxes.some(({left, right}) => left < 0 || right > innerWidth)) {
          found.push(`"${word}" runs off the side`);
        } else if (new Set(boxes.map(({top}) => top)).size > 1) {
          found.push(`"${word}" is broken in two`);
        }
      }
    }
    return found;
  });
}
