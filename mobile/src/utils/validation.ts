import { translate } from '../locales';
import { countCharacters } from './format';

export type TextLimits = { minLength?: number; maxLength: number };

/** Returns a form field's validator for one entry of `limits`. It measures the trimmed text. */
export function createTextValidator({ minLength = 0, maxLength }: TextLimits) {
  return (text: string): string | true => {
    const characterCount = countCharacters(text.trim());
    if (characterCount < minLength) return translate('common.validation.required');
    if (characterCount > maxLength) return translate('common.validation.tooLong', { maxLength });
    return true;
  };
}
