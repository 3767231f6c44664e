import Constants from 'expo-constants';

import { createDevicePlatform } from '../src/platform/createDevicePlatform';
import type { DevEnvironment } from './environment';
import { createFakeBilling } from './fakeBilling';
import { DEFAULT_APP_PORT, getServiceUrl } from './ports';

/** Every real adapter, except for billing and the server address. */
export function createPhoneEnvironment(): DevEnvironment {
  const devicePlatform = createDevicePlatform();
  const billing = createFakeBilling(devicePlatform.clock);
  // `hostUri` is the LAN address at which the phone reached Metro.
  const appHost = Constants.expoConfig?.hostUri ?? `localhost:${DEFAULT_APP_PORT}`;
  const syncUrl = getServiceUrl(appHost, 'sync');
  return {
    platform: { ...devicePlatform, billing, server: { defaultUrl: syncUrl, allowsHttp: true } },
    billing,
    syncUrl,
    browser: null,
  };
}
