import Fuse from 'fuse.js/basic';

export interface Named {
  code: string;
  name: string;
}

export type NameSearch = (query: string) => string[];

/** Fewer letters than this begin too many names that the reader cannot see. */
const MIN_FOR_OTHER_NAMES = 3;
const MIN_FOR_TYPOS = 4;
/** The longest pattern that Fuse matches in one piece. */
const MAX_FOR_TYPOS = 32;

/** Shares of wrong letters. A swapped pair counts as two, so a query of the right length may have more. */
const WRONG_SHARE = 0.34;
const WRONG_SHARE_AT_SAME_LENGTH = 0.4;
const NEAR_THE_BEST = 0.11;

function fold(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[\s-]+/g, ' ');
}

/** "North Macedonia" also begins at "macedonia". */
function fromEachWord({ code, name }: Named): Named[] {
  return fold(name)
    .split(' ')
    .map((_word, index, words) => ({ code, name: words.slice(index).join(' ') }));
}

function closestTo(query: string, fuse: Fuse<Named>): Named[] {
  if (query.length < MIN_FOR_TYPOS || query.length > MAX_FOR_TYPOS) return [];
  const hits = fuse
    .search(query)
    .map(({ item, score = 1 }) => ({ ...item, score }))
    .filter(({ name, score }) => score <= WRONG_SHARE || name.length === query.length);
  const best = Math.min(...hits.map(({ score }) => score));
  return hits.filter(({ score }) => score < best + NEAR_THE_BEST);
}

/**
 * Builds a search that gives codes, best first: whole names, then beginnings, then parts of the name
 * on screen. Only when none of those match does it allow for typos.
 */
export function createNameSearch(
  items: readonly Named[],
  otherNamesOf: (code: string) => readonly string[],
): NameSearch {
  const shown = items.flatMap(fromEachWord);
  const others = items.flatMap(({ code }) =>
    [...new Set(otherNamesOf(code))].map((name) => ({ code, name })),
  );
  const all = [...shown, ...others.flatMap(fromEachWord)];
  const fuse = new Fuse(all, {
    keys: ['name'],
    includeScore: true,
    ignoreFieldNorm: true,
    threshold: WRONG_SHARE_AT_SAME_LENGTH,
    distance: 10,
  });

  return (typed) => {
    const query = fold(typed);
    const literal = [
      ...all.filter(({ name }) => name === query),
      ...(query.length < MIN_FOR_OTHER_NAMES ? shown : all).filter(({ name }) => name.startsWith(query)),
      ...shown.filter(({ name }) => name.includes(query)),
    ];
    const found = literal.length > 0 ? literal : closestTo(query, fuse);
    return [...new Set(found.map(({ code }) => code))];
  };
}
