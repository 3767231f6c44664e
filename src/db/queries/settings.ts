import { DEFAULT_SETTINGS, type Settings } from '../../models/settings';
import type { Queryable, Transaction } from '../database';
import { settings } from '../schema/device';

export async function readSettings(queryable: Queryable): Promise<Settings> {
  const rows = await queryable.select().from(settings);
  return { ...DEFAULT_SETTINGS, ...Object.fromEntries(rows.map((row) => [row.key, row.value])) };
}

export async function writeSettings(
  transaction: Transaction,
  changes: Partial<Settings>,
): Promise<void> {
  for (const [key, value] of Object.entries(changes)) {
    await transaction
      .insert(settings)
      .values({ key, value })
      .onConflictDoUpdate({ target: settings.key, set: { value } });
  }
}
