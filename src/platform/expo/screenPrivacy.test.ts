import { Platform } from 'react-native';

import { expoScreenPrivacy } from './screenPrivacy';

const mockCalls: string[] = [];

jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: (intensity: number) => mockCalls.push(`blur ${intensity}`),
  disableAppSwitcherProtectionAsync: () => mockCalls.push('remove blur'),
  preventScreenCaptureAsync: () => mockCalls.push('set FLAG_SECURE'),
  allowScreenCaptureAsync: () => mockCalls.push('clear FLAG_SECURE'),
}));

it('uses a full blur on iOS and FLAG_SECURE on Android', async () => {
  await expoScreenPrivacy.setProtectionEnabled(true);
  await expoScreenPrivacy.setProtectionEnabled(false);

  expect(mockCalls).toEqual(
    Platform.OS === 'ios' ? ['blur 1', 'remove blur'] : ['set FLAG_SECURE', 'clear FLAG_SECURE'],
  );
});
