import fs from 'node:fs';

export interface JsonStorage {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
}

/** Holds the values in memory and writes each change through to `filePath`. */
export function createJsonStorage(filePath: string): JsonStorage {
  const valuesByKey = new Map<string, string>(
    fs.existsSync(filePath) ? JSON.parse(fs.readFileSync(filePath, 'utf8')) : [],
  );

  function saveValues(): void {
    fs.writeFileSync(filePath, JSON.stringify([...valuesByKey]));
  }

  return {
    getItem: (key) => valuesByKey.get(key) ?? null,
    setItem(key, value) {
      valuesByKey.set(key, value);
      saveValues();
    },
    removeItem(key) {
      valuesByKey.delete(key);
      saveValues();
    },
  };
}
