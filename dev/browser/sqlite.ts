import { createSqliteDriver } from '../../src/platform/expo/sqlite';
import type { SqliteConnection, SqliteDriver } from '../../src/platform/types';
import type { SimulationStore } from './simulation';

const WRITE_STATEMENT = /^\s*(insert|update|delete)\b/i;

interface BrowserSqliteDriver extends SqliteDriver {
  /** Returns the app's connection, without faults. A browser allows no second connection. */
  getConnection(): SqliteConnection;
}

/** expo-sqlite, with the simulated faults. */
export function createBrowserSqliteDriver(simulation: SimulationStore): BrowserSqliteDriver {
  const driver = createSqliteDriver();
  let openedConnection: SqliteConnection | null = null;

  return {
    getConnection() {
      if (!openedConnection) {
        throw new Error('The app has not opened its database');
      }
      return openedConnection;
    },

    async openConnection() {
      if (simulation.getState().databaseFault === 'open') {
        throw new Error('Simulated fault: unable to open database file');
      }
      const connection = await driver.openConnection();
      openedConnection = connection;
      return {
        ...connection,
        async executeQuery(sql, parameters) {
          if (simulation.getState().databaseFault === 'write' && WRITE_STATEMENT.test(sql)) {
            throw new Error('Simulated fault: disk I/O error');
          }
          return connection.executeQuery(sql, parameters);
        },
      };
    },
  };
}
