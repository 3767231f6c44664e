import { formatRecoveryKey, getKeyBytes, recoveryKeySchema } from './recoveryKey';

const KEY_BYTES = Uint8Array.from({ length: 32 }, (_value, index) => index * 7);
const RECOVERY_KEY = formatRecoveryKey(KEY_BYTES);

function getErrorMessage(text: string): string | undefined {
  return recoveryKeySchema.safeParse(text).error?.issues[0]?.message;
}

it('formats a key as 14 groups of 4 characters', () => {
  expect(RECOVERY_KEY).toMatch(/^[0-9A-Z]{4}(-[0-9A-Z]{4}){13}$/);
});

it('recovers the bytes of a formatted key', () => {
  expect(getKeyBytes(RECOVERY_KEY)).toEqual(KEY_BYTES);
});

it('ignores case, spaces, dashes and look-alike letters', () => {
  const typedKey = RECOVERY_KEY.toLowerCase()
    .replaceAll('-', ' –\n')
    .replaceAll('0', 'o')
    .replaceAll('1', 'l');

  expect(recoveryKeySchema.parse(typedKey)).toBe(RECOVERY_KEY);
});

it('detects a wrong character at every index', () => {
  const characters = [...RECOVERY_KEY.replaceAll('-', '')];

  const messages = characters.map((character, index) =>
    getErrorMessage(characters.with(index, character === 'A' ? 'B' : 'A').join('')),
  );

  expect(new Set(messages)).toEqual(new Set(['One of the characters is wrong. Check each group.']));
});

it('gives the length of an incomplete key', () => {
  expect(getErrorMessage(RECOVERY_KEY.slice(0, -5))).toBe(
    'A recovery key has 56 characters. This has 52.',
  );
});

it('refuses characters outside the alphabet', () => {
  expect(getErrorMessage(`${RECOVERY_KEY.slice(1)}é`)).toMatch(/only digits and letters/);
});
