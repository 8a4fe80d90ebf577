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

const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

/** Catches typing errors without a request; the server has the full rule. */
export function validateEmail(text: string): string | true {
  return EMAIL_PATTERN.test(text.trim()) || translate('errors.invalid_email');
}
