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

/** Returns the entries that contain every word of `query`; those that do so in their question come first. */
export function searchFaq(entries: Schema['FaqEntry'][], query: string): Schema['FaqEntry'][] {
  const words = foldText(query).split(/[\s'’\-.,?!]+/);
  const containsAllWords = (text: string) => words.every((word) => foldText(text).includes(word));
  const questionMatches = entries.filter(({ question }) => containsAllWords(question));
  const allMatches = entries.filter(({ question, answer }) => containsAllWords(`${question} ${answer}`));
  return [...new Set([...questionMatches, ...allMatches])];
}
