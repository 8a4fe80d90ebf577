import { INVITATION_CODE, parseCode, SIGN_IN_CODE } from './codes';

test.each([
  'K7MPQ4XZ',
  'k7mp-q4xz',
  ' K7 MP – q4 xz ',
  'Welcome to Lindenstrasse 12. Your code is K7MP-Q4XZ, valid until 2027-02-10.',
])('the invitation code is read from %j', (text) => {
  expect(parseCode(text, INVITATION_CODE)).toMatchObject({ unmasked: 'K7MPQ4XZ', masked: 'K7MP-Q4XZ' });
});

test('a character outside the code alphabet stays where it was typed', () => {
  expect(parseCode('k0mp', INVITATION_CODE).masked).toBe('K0MP');
});

test.each(['12345678', '1234 5678', ' 1234-5678\n', 'Valid for 10 minutes: 12345678'])(
  'the sign-in code is read from %j',
  (text) => {
    expect(parseCode(text, SIGN_IN_CODE).unmasked).toBe('12345678');
  },
);

test('a half code ends without a separator, so that backspace passes it', () => {
  expect(parseCode('1234', SIGN_IN_CODE).masked).toBe('1234');
});
