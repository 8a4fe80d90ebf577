import { formatWithMask, type MaskArray } from 'react-native-mask-input';

const GROUP_LENGTH = 4;

export const CODE_LENGTH = 2 * GROUP_LENGTH;

export type CodeFormat = {
  mask: MaskArray;
  /** Finds the code in a whole message that was pasted. */
  messagePattern: RegExp;
};

function createMask(characterPattern: RegExp, separator: string): MaskArray {
  const group = Array<RegExp>(GROUP_LENGTH).fill(characterPattern);
  return [...group, separator, ...group];
}

export const SIGN_IN_CODE: CodeFormat = { mask: createMask(/\d/, ' '), messagePattern: /\b\d{8}\b/ };

export const INVITATION_CODE: CodeFormat = {
  // The mask accepts characters that no code contains, since dropping one would shift the rest unnoticed.
  mask: createMask(/[A-Z\d]/, '-'),
  messagePattern: /\b[A-HJKMNP-Z2-9]{4}-[A-HJKMNP-Z2-9]{4}\b/,
};

/** Reads typed or pasted text: `unmasked` is the bare code, and `masked` the code in its two groups. */
export function parseCode(text: string, { mask, messagePattern }: CodeFormat) {
  const codeText = messagePattern.exec(text)?.[0] ?? text;
  return formatWithMask({ text: codeText.toUpperCase(), mask });
}
