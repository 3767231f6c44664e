import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createFakeBilling, type FakeBilling } from '../../dev/fakeBilling';
import type { ServicePlatform } from '../../src/platform/types';
import {
  createFakeAuthentication,
  createFakeOpenIdClient,
  createFakeScreenPrivacy,
  createFakeSecureStore,
  type FakeAuthentication,
  type FakeOpenIdClient,
  type FakeScreenPrivacy,
} from './fakeSecurity';
import {
  createFakeClock,
  createFakeLifecycle,
  createFakeNetwork,
  createFakeSystemSettings,
  type FakeClock,
  type FakeLifecycle,
  type FakeNetwork,
  type FakeSystemSettings,
} from './fakeSystem';
import { createJsonStorage } from './jsonStorage';
import { nodeCryptography } from './nodeCryptography';
import { createNodeFileStore, type NodeFileStore } from './nodeFileStore';
import {
  createNodeImageProcessor,
  createNodeVideoProcessor,
  type NodeImageProcessor,
} from './nodeImages';
import {
  createNodePrinter,
  createNodeSharing,
  type NodePrinter,
  type NodeSharing,
} from './nodeOutputs';
import {
  createNodeDocumentPicker,
  createNodeMediaPicker,
  type NodeDocumentPicker,
  type NodeMediaPicker,
} from './nodePickers';
import { closeConnections, createNodeSqliteDriver, type NodeSqliteDriver } from './nodeSqlite';

/** A `ServicePlatform` over a real directory and real SQLite, with controls for tests. */
export interface NodePlatform extends ServicePlatform {
  authentication: FakeAuthentication;
  billing: FakeBilling;
  clock: FakeClock;
  documents: NodeDocumentPicker;
  files: NodeFileStore;
  images: NodeImageProcessor;
  lifecycle: FakeLifecycle;
  mediaPicker: NodeMediaPicker;
  network: FakeNetwork;
  openId: FakeOpenIdClient;
  printer: NodePrinter;
  screenPrivacy: FakeScreenPrivacy;
  sharing: NodeSharing;
  sqlite: NodeSqliteDriver;
  systemSettings: FakeSystemSettings;
  /** Holds the files, the database, the secure store and the store's subscription. */
  directory: string;
  /** Closes the database and deletes `directory`. */
  deleteDirectory(): void;
}

/**
 * Passing the `directory` of an earlier platform simulates a relaunch: its database connections
 * close without committing, stored data persists, and the clock and other controls reset.
 */
export function createNodePlatform(options: { directory?: string } = {}): NodePlatform {
  const directory = options.directory ?? fs.mkdtempSync(join(tmpdir(), 'sameframe-'));
  const databasePath = join(directory, 'sameframe.db');
  closeConnections(databasePath);
  const files = createNodeFileStore(join(directory, 'files'));
  const clock = createFakeClock();

  return {
    authentication: createFakeAuthentication(),
    billing: createFakeBilling(clock, createJsonStorage(join(directory, 'billing.json'))),
    clock,
    crypto: { ...nodeCryptography },
    documents: createNodeDocumentPicker(directory),
    files,
    images: createNodeImageProcessor(files),
    lifecycle: createFakeLifecycle(),
    mediaPicker: createNodeMediaPicker(files),
    network: createFakeNetwork(),
    openId: createFakeOpenIdClient(),
    printer: createNodePrinter(files),
    screenPrivacy: createFakeScreenPrivacy(),
    secureStore: createFakeSecureStore(createJsonStorage(join(directory, 'secure-store.json'))),
    server: { defaultUrl: null, allowsHttp: true },
    sharing: createNodeSharing(files),
    sqlite: createNodeSqliteDriver(databasePath),
    systemSettings: createFakeSystemSettings(),
    videos: createNodeVideoProcessor(files),
    directory,
    deleteDirectory() {
      closeConnections(databasePath);
      fs.rmSync(directory, { recursive: true, force: true });
    },
  };
}
