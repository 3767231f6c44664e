import { shareAsync } from 'expo-sharing';

import { mockAppState } from '../../test/platform/mockAppState';
import { createDevicePlatform } from './createDevicePlatform';

// jest-expo has no mocks for the native side of these modules.
jest.mock('expo-crypto', () => ({}));
jest.mock('expo-sensors', () => ({}));
jest.mock('expo-sqlite', () => ({}));
jest.mock('expo-video', () => ({}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

afterEach(() => {
  delete process.env.EXPO_PUBLIC_SYNC_SERVER_URL;
});

it.each(['getProducts', 'purchase', 'restore', 'getEntitlement'] as const)(
  'reports the store as unreachable from %s',
  async (method) => {
    await expect(createDevicePlatform().billing[method]('yearly')).rejects.toMatchObject({
      code: 'store-unreachable',
    });
  },
);

it('has no default server and refuses HTTP', () => {
  expect(createDevicePlatform().server).toEqual({ defaultUrl: null, allowsHttp: false });
});

it('takes the default server from EXPO_PUBLIC_SYNC_SERVER_URL', () => {
  process.env.EXPO_PUBLIC_SYNC_SERVER_URL = 'https://sync.test';

  expect(createDevicePlatform().server.defaultUrl).toBe('https://sync.test');
});

it('reports the share sheet as a system prompt', async () => {
  mockAppState();
  jest.mocked(shareAsync).mockResolvedValue();
  const { lifecycle, sharing } = createDevicePlatform();

  const sharePromise = sharing.shareFile('tmp/a.png', { mimeType: 'image/png' });

  expect(lifecycle.isSystemPromptOpen()).toBe(true);
  await sharePromise;
});
