import { defineStorageContract } from '../../test/server/storageContract';
import { createMemoryStorage } from './syncMemoryStorage';

describe('memory storage', () => {
  defineStorageContract(async () => createMemoryStorage());
});
