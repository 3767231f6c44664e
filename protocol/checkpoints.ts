/** Identifies the newest write that the sender has seen, in requests and in responses. */
export const CHECKPOINT_HEADER = 'sync-checkpoint';

export interface Checkpoint {
  /** Of two checkpoints of an account, the one with the higher sequence is newer. */
  sequence: number;
  nonce: string;
}

export function formatCheckpoint({ sequence, nonce }: Checkpoint): string {
  return `${sequence}.${nonce}`;
}

/** Returns null when `headerValue` is not a formatted checkpoint. */
export function parseCheckpoint(headerValue: string): Checkpoint | null {
  const [, sequence, nonce] = /^(\d{1,15})\.([\w-]{1,64})$/.exec(headerValue) ?? [];
  return sequence && nonce ? { sequence: Number(sequence), nonce } : null;
}
