import { createTestDatabase } from '../../test/server/testDatabase';
import journal from '../migrations/meta/_journal.json';
import { openDatabase } from './database';

describe('openDatabase', () => {
  it('applies each migration once when several copies start together', async () => {
    const testDatabase = await createTestDatabase();

    const connections = await Promise.all([1, 2, 3, 4].map(() => openDatabase(testDatabase.url)));
    const migrations = await testDatabase.runQuery('select id from drizzle.__drizzle_migrations');
    await Promise.all(connections.map((connection) => connection.close()));
    await testDatabase.drop();

    expect(migrations).toHaveLength(journal.entries.length);
  });
});
