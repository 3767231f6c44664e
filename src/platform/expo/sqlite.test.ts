import { openDatabaseAsync } from 'expo-sqlite';

import { createSqliteDriver } from './sqlite';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

async function openMockConnection() {
  const finalizedSql: string[] = [];
  const executeForRawResultAsync = jest.fn(async () => ({ getAllAsync: async () => [[1, 'a']] }));
  const prepareAsync = jest.fn(async (sql: string) => ({
    executeForRawResultAsync,
    finalizeAsync: async () => void finalizedSql.push(sql),
  }));
  (openDatabaseAsync as jest.Mock).mockResolvedValue({ prepareAsync, closeAsync: jest.fn() });
  const connection = await createSqliteDriver().openConnection();
  return { connection, prepareAsync, executeForRawResultAsync, finalizedSql };
}

it('binds the parameters and returns raw rows', async () => {
  const { connection, executeForRawResultAsync } = await openMockConnection();

  expect(await connection.executeQuery('SELECT ?, ?', [1, 'a'])).toEqual([[1, 'a']]);
  expect(executeForRawResultAsync).toHaveBeenCalledWith([1, 'a']);
});

it('prepares a repeated statement once', async () => {
  const { connection, prepareAsync } = await openMockConnection();

  await connection.executeQuery('SELECT ?', [1]);
  await connection.executeQuery('SELECT ?', [2]);

  expect(prepareAsync).toHaveBeenCalledTimes(1);
});

it('finalizes the least recently used statements of a full cache', async () => {
  const { connection, finalizedSql } = await openMockConnection();

  for (let index = 1; index <= 201; index += 1) {
    await connection.executeQuery(`SELECT ${index}`, []);
    await connection.executeQuery('SELECT 0', []);
  }

  expect(finalizedSql).toEqual(['SELECT 1', 'SELECT 2']);
});

it('finalizes a failed statement and prepares it again', async () => {
  const { connection, prepareAsync, executeForRawResultAsync, finalizedSql } =
    await openMockConnection();
  executeForRawResultAsync.mockRejectedValueOnce(new Error('UNIQUE constraint failed'));

  await expect(connection.executeQuery('INSERT', [])).rejects.toThrow('UNIQUE');
  await connection.executeQuery('INSERT', []);

  expect(finalizedSql).toEqual(['INSERT']);
  expect(prepareAsync).toHaveBeenCalledTimes(2);
});

it('finalizes cached statements when it closes', async () => {
  const { connection, finalizedSql } = await openMockConnection();
  await connection.executeQuery('SELECT 1', []);

  await connection.close();

  expect(finalizedSql).toEqual(['SELECT 1']);
});
