import type {
  AuthenticationResult,
  DeviceAuthentication,
  OpenIdClient,
  ScreenPrivacy,
  SecureStore,
  SecurityLevel,
} from '../../src/platform/types';
import type { JsonStorage } from './jsonStorage';

export interface FakeAuthentication extends DeviceAuthentication {
  setSecurityLevel(level: SecurityLevel): void;
  setResult(result: AuthenticationResult): void;
  promptMessages: string[];
}

/** Starts as a biometric device on which every attempt succeeds. */
export function createFakeAuthentication(): FakeAuthentication {
  let securityLevel: SecurityLevel = 'biometric';
  let result: AuthenticationResult = 'success';
  const promptMessages: string[] = [];
  return {
    promptMessages,
    getSecurityLevel: async () => securityLevel,
    async authenticateUser(promptMessage) {
      promptMessages.push(promptMessage);
      return securityLevel === 'none' ? 'unavailable' : result;
    },
    setSecurityLevel(level) {
      securityLevel = level;
    },
    setResult(nextResult) {
      result = nextResult;
    },
  };
}

export interface FakeScreenPrivacy extends ScreenPrivacy {
  isProtectionEnabled: boolean;
}

export function createFakeScreenPrivacy(): FakeScreenPrivacy {
  const screenPrivacy: FakeScreenPrivacy = {
    isProtectionEnabled: false,
    async setProtectionEnabled(isEnabled) {
      screenPrivacy.isProtectionEnabled = isEnabled;
    },
  };
  return screenPrivacy;
}

export interface FakeOpenIdClient extends OpenIdClient {
  /** Null, the initial value, makes the user cancel. */
  setIdToken(idToken: string | null): void;
}

export function createFakeOpenIdClient(): FakeOpenIdClient {
  let idToken: string | null = null;
  return {
    requestIdToken: async () => idToken,
    setIdToken(nextIdToken) {
      idToken = nextIdToken;
    },
  };
}

export function createFakeSecureStore(storage: JsonStorage): SecureStore {
  return {
    getValue: async (key) => storage.getItem(key),
    setValue: async (key, value) => storage.setItem(key, value),
    deleteValue: async (key) => storage.removeItem(key),
  };
}
