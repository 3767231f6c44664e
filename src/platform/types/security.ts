/** AES-256-GCM. A ciphertext is a random 12-byte nonce, the encrypted bytes and a 16-byte tag. */
export interface Cipher {
  encryptBytes(plaintext: Uint8Array, associatedData: Uint8Array): Promise<Uint8Array>;
  /** Rejects when the key, the ciphertext or the associated data differs. */
  decryptBytes(ciphertext: Uint8Array, associatedData: Uint8Array): Promise<Uint8Array>;
}

export interface Cryptography {
  createUuid(): string;
  getRandomBytes(byteCount: number): Promise<Uint8Array>;
  computeSha256(bytes: Uint8Array): Promise<Uint8Array>;
  createCipher(key: Uint8Array): Promise<Cipher>;
}

export type SecurityLevel = 'none' | 'passcode' | 'biometric';

/** `unavailable` means that the device has no passcode. */
export type AuthenticationResult = 'success' | 'cancelled' | 'failed' | 'unavailable';

export interface DeviceAuthentication {
  getSecurityLevel(): Promise<SecurityLevel>;
  /** Tries biometrics; the system falls back to the passcode. */
  authenticateUser(promptMessage: string): Promise<AuthenticationResult>;
}

export interface ScreenPrivacy {
  /** Hides the app's content from the app switcher. */
  setProtectionEnabled(isEnabled: boolean): Promise<void>;
}

export interface IdentityProvider {
  issuer: string;
  clientId: string;
}

export interface OpenIdClient {
  /** Runs the authorization code flow with PKCE. Returns the ID token, or null on cancel. */
  requestIdToken(provider: IdentityProvider): Promise<string | null>;
}
