export const MAX_PUSH_RECORD_COUNT = 500;

/** The largest JSON body of a push. Any single valid record fits. */
export const MAX_PUSH_BYTES = 4 * 1024 * 1024;

/** The longest `ciphertext` of a record, in Base64 characters. */
export const MAX_CIPHERTEXT_LENGTH = 2 * 1024 * 1024;

export const MAX_PULL_RECORD_COUNT = 500;

/**
 * A batch ends with the record that brings its ciphertext to this many characters, so that a page
 * of large records still transfers within the request timeout on a slow link.
 */
export const TARGET_BATCH_LENGTH = 1024 * 1024;

/** The plaintext size of every chunk of a file but the last. */
export const CHUNK_BYTES = 1024 * 1024;

/** The AES-GCM nonce (12 bytes) and tag (16 bytes). */
const CIPHER_OVERHEAD_BYTES = 28;

export const MAX_PART_BYTES = CHUNK_BYTES + CIPHER_OVERHEAD_BYTES;
