/** What the user reads for each error code: what happened, what was kept and what to do next. */
const USER_MESSAGES = {
  'storage-full': 'This device is out of space. Free some and try again. Your records are safe.',
  'storage-failure': 'Sameframe could not use its storage. Nothing was changed. Try again.',
  'newer-database': 'These records were saved by a newer version of Sameframe. Update the app.',
  'unreadable-file': 'This file is damaged or in a format that this device cannot read.',
  'not-found': 'This record is no longer here. It may have been deleted on another device.',
  'invalid-input': 'Some details are missing or not valid. Check them and try again.',
  'duplicate-name': 'That name is already in the list.',
  'not-downloaded': 'The original is not on this device yet. Connect and sync, then try again.',
  'free-cap-reached': 'You have used all 50 free photos and videos.',
  'subscription-required': 'This needs Sameframe Pro.',
  'store-unreachable': 'The store could not be reached. Check your connection and try again.',
  'purchase-cancelled': 'The purchase was cancelled. You have not been charged.',
  'purchase-failed': 'The purchase did not go through. Try again.',
  'server-unreachable':
    'The sync server could not be reached. Check the address and your connection.',
  'sign-in-failed': 'Signing in did not work. Try again.',
  'wrong-recovery-key': 'This is a recovery key, but not the one for this account.',
  'consent-required': 'This patient has no current consent for that purpose.',
  'render-failed': 'The picture could not be drawn. Try again.',
  cancelled: 'Cancelled.',
} as const;

type ErrorCode = keyof typeof USER_MESSAGES;

interface AppErrorOptions {
  cause?: unknown;
  /** Replaces the code's standard text when the caller can name the cause more exactly. */
  userMessage?: string;
}

/** An expected failure. `message` is for developers and `userMessage` for the screen. */
export class AppError extends Error {
  readonly code: ErrorCode;
  readonly userMessage: string;

  constructor(code: ErrorCode, message: string, options: AppErrorOptions = {}) {
    super(message, { cause: options.cause });
    this.name = 'AppError';
    this.code = code;
    this.userMessage = options.userMessage ?? USER_MESSAGES[code];
  }
}

export function hasErrorCode(error: unknown, code: ErrorCode): error is AppError {
  return error instanceof AppError && error.code === code;
}

/** React Native's `AbortSignal` has no `throwIfAborted`. */
export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new AppError('cancelled', 'The signal was aborted');
}

export function getUserMessage(error: unknown): string {
  return error instanceof AppError
    ? error.userMessage
    : 'That did not work. Your records are safe. Try again.';
}
