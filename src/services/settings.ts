import { readSettings, writeSettings } from '../db/queries/settings';
import type { Settings } from '../models/settings';
import type { ServiceContext } from './context';

export function getSettings({ database }: ServiceContext): Promise<Settings> {
  return readSettings(database.reader);
}

export function updateSettings(context: ServiceContext, changes: Partial<Settings>): Promise<void> {
  return context.database.runTransaction((transaction) => writeSettings(transaction, changes));
}
