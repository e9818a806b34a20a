/**
 * Runs in the page. Lists text that is cut off, broken inside a word, or drawn over other text. In large
 * text a long word may be wider than a line, and a name than its field, but a figure never.
 */
export function layoutFaults(isLarge) {
  const mustBeWhole = (text) => !isLarge || /[.,]\d/.test(text);
  const SLACK = 1.5;
  const top = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.getElementById('root');
  const faults = new Set();
  const drawn = [];

  /** The nearest ancestor that scrolls, and whether one on the way there fails to hold the box. */
  function placeOf(element, box) {
    let sticksOut = false;
    for (let holder = element; holder; holder = holder.parentElement) {
      const { overflowX, overflowY, position, display } = getComputedStyle(holder);
      if (overflowX === 'auto') return { scroller: holder, sticksOut };
      const { left, right } = holder.getBoundingClientRect();
      if (display !== 'contents') sticksOut ||= box.left < left - SLACK || box.right > right + SLACK;
      if (overflowY === 'auto' || position === 'absolute')
        return { scroller: holder.parentElement, sticksOut };
    }
    return { scroller: null, sticksOut };
  }

  const overlap = (a, b) =>
    Math.min(a.right, b.right) - Math.max(a.left, b.left) > SLACK &&
    Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > Math.min(a.height, b.height) / 3;

  const texts = document.createTreeWalker(top, NodeFilter.SHOW_TEXT);
  for (let text = texts.nextNode(); text; text = texts.nextNode()) {
    for (const { 0: word, index } of text.data.matchAll(/[^\s/–-]+/g)) {
      const range = new Range();
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      const [box, rest] = [...range.getClientRects()].filter(({ width }) => width > 0);
      if (!box) continue;
      const { scroller, sticksOut } = placeOf(text.parentElement, box);
      const under = drawn.find((other) => other.scroller === scroller && overlap(other.box, box));
      if (rest && mustBeWhole(word)) faults.add(`"${word}" is broken`);
      if (sticksOut) faults.add(`"${word}" overflows`);
      if (under) faults.add(`"${word}" covers "${under.word}"`);
      drawn.push({ word, box, scroller });
    }
  }

  for (const input of top.querySelectorAll('input')) {
    if (mustBeWhole(input.value) && input.scrollWidth > input.clientWidth + SLACK)
      faults.add(`"${input.value}" does not fit its field`);
  }
  if (document.documentElement.scrollWidth > window.innerWidth) faults.add('the page scrolls sideways');
  return [...faults];
}
