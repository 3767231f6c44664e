import {
  authenticateAsync,
  getEnrolledLevelAsync,
  type LocalAuthenticationError,
  SecurityLevel as EnrolledLevel,
} from 'expo-local-authentication';

import type { DeviceAuthentication, SecurityLevel } from '../types';
import type { TrackPrompt } from './types';

const CANCELLATION_ERRORS: LocalAuthenticationError[] = [
  'user_cancel',
  'app_cancel',
  'system_cancel',
];

/** `isEnrolledAsync` cannot be used: it is false on a device that has only a passcode. */
async function getSecurityLevel(): Promise<SecurityLevel> {
  const level = await getEnrolledLevelAsync();
  if (level === EnrolledLevel.NONE) return 'none';
  return level === EnrolledLevel.SECRET ? 'passcode' : 'biometric';
}

export function createAuthentication(trackPrompt: TrackPrompt): DeviceAuthentication {
  return {
    getSecurityLevel,
    async authenticateUser(promptMessage) {
      const result = await trackPrompt(() =>
        authenticateAsync({ promptMessage, disableDeviceFallback: false }),
      );
      if (result.success) return 'success';
      if (CANCELLATION_ERRORS.includes(result.error)) return 'cancelled';
      // `unavailable` lets the user in, so it rests on the security level and not on an error code.
      return (await getSecurityLevel()) === 'none' ? 'unavailable' : 'failed';
    },
  };
}
