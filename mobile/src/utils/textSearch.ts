import type { Schema } from '../api/types';

/** Folds case, accents and the spellings that stand in for them, such as 'ue' for 'ü'. */
function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ß/g, 'ss')
    .replace(/œ/g, 'oe')
    .replace(/([aou])e/g, '$1');
}

/** Returns whether `text` contains every word of `query`, in any order. An empty query matches all text. */
export function matchesQuery(text: string, query: string): boolean {
  const foldedText = foldText(text);
  const words = foldText(query).split(/[\s'’\-.,?!]+/);
  return words.every((word) => foldedText.includes(word));
}

/** Returns the entries that match `query`; those that do so in their question come first. */
export function searchFaq(entries: Schema['FaqEntry'][], query: string): Schema['FaqEntry'][] {
  const questionMatches = entries.filter(({ question }) => matchesQuery(question, query));
  const allMatches = entries.filter(({ question, answer }) => matchesQuery(`${question} ${answer}`, query));
  return [...new Set([...questionMatches, ...allMatches])];
}
