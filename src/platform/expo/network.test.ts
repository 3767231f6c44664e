import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { createNetwork } from './network';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

function emitConnectivity(isConnected: boolean): void {
  jest.mocked(addNetworkStateListener).mock.lastCall?.[0]({ isConnected });
}

it('is online on a network without internet', async () => {
  jest
    .mocked(getNetworkStateAsync)
    .mockResolvedValue({ isConnected: true, isInternetReachable: false });

  expect(await createNetwork().isOnline()).toBe(true);
});

it('drops repeated events', () => {
  const listener = jest.fn();
  createNetwork().subscribeToConnectivity(listener);

  [false, false, true, true].forEach(emitConnectivity);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

it('reports a reconnection after a disconnection that had no event', async () => {
  const listener = jest.fn();
  const network = createNetwork();
  emitConnectivity(true);
  network.subscribeToConnectivity(listener);
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: false });
  await network.isOnline();

  emitConnectivity(true);

  expect(listener.mock.calls).toEqual([[true]]);
});
