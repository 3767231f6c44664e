import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import { runPromptUntracked } from '../../../test/platform/adapterStubs';
import { createAuthentication } from './authentication';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

const authentication = createAuthentication(runPromptUntracked);

it.each([
  [SecurityLevel.NONE, 'none'],
  [SecurityLevel.SECRET, 'passcode'],
  [SecurityLevel.BIOMETRIC_WEAK, 'biometric'],
  [SecurityLevel.BIOMETRIC_STRONG, 'biometric'],
])('maps enrolled level %d to %s', async (level, expectedLevel) => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(level);

  expect(await authentication.getSecurityLevel()).toBe(expectedLevel);
});

it('lets the system fall back to the passcode', async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: true });

  expect(await authentication.authenticateUser('Unlock')).toBe('success');
  expect(authenticateAsync).toHaveBeenCalledWith({
    promptMessage: 'Unlock',
    disableDeviceFallback: false,
  });
});

it.each([
  ['user_cancel', SecurityLevel.SECRET, 'cancelled'],
  ['system_cancel', SecurityLevel.SECRET, 'cancelled'],
  ['lockout', SecurityLevel.SECRET, 'failed'],
  ['not_enrolled', SecurityLevel.SECRET, 'failed'],
  ['not_enrolled', SecurityLevel.NONE, 'unavailable'],
  ['passcode_not_set', SecurityLevel.NONE, 'unavailable'],
] as const)('maps %s at level %d to %s', async (error, level, expectedResult) => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error });
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(level);

  expect(await authentication.authenticateUser('Unlock')).toBe(expectedResult);
});
