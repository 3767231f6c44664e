import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createTestPatient } from '../../../test/factories';
import { createScreenTestPlatform, renderApp } from '../../../test/renderApp';
import { updateSettings } from '../../services/settings';

const PATIENT_NAME = 'Chiara Bellini';
const LOCK_TITLE = 'Sameframe is locked';

async function launchWithLock(authenticationResult) {
  const platform = createScreenTestPlatform();
  platform.authentication.setResult(authenticationResult);
  await renderApp({
    platform,
    async seedLibrary(context) {
      await createTestPatient(context, PATIENT_NAME);
      await updateSettings(context, { lockEnabled: true, lockTimeoutMin: 1 });
    },
  });
  return platform;
}

/** Launches, unlocks, and makes every later authentication fail. */
async function launchUnlocked() {
  const platform = await launchWithLock('success');
  await screen.findByText(PATIENT_NAME);
  platform.authentication.setResult('failed');
  return platform;
}

async function suspendApp({ lifecycle, clock }, seconds) {
  await act(async () => lifecycle.setState('background'));
  clock.advanceTime(seconds * 1000);
  await act(async () => lifecycle.setState('active'));
  await waitFor(() => expect(screen.queryByTestId('privacy-cover')).toBeNull());
}

it('mounts no patient data at launch until authentication succeeds', async () => {
  const platform = await launchWithLock('failed');
  await screen.findByText(/could not confirm that it is you/);
  expect(screen.queryByText(PATIENT_NAME, { includeHiddenElements: true })).toBeNull();
  platform.authentication.setResult('success');

  fireEvent.press(screen.getByRole('button', { name: 'Unlock' }));

  expect(await screen.findByText(PATIENT_NAME)).toBeOnTheScreen();
});

it('stays unlocked after an absence shorter than the timeout', async () => {
  const platform = await launchUnlocked();

  await suspendApp(platform, 59);

  expect(screen.getByText(PATIENT_NAME)).toBeOnTheScreen();
});

it('covers the screen while the app is inactive', async () => {
  const { lifecycle } = await launchUnlocked();

  await act(async () => lifecycle.setState('inactive'));

  expect(screen.getByTestId('privacy-cover')).toBeOnTheScreen();
});

it('exempts the app’s own picker on Android, where it counts as background', async () => {
  const platform = await launchUnlocked();
  platform.lifecycle.setSystemPromptOpen(true);

  await suspendApp(platform, 120);

  expect(screen.getByText(Platform.OS === 'android' ? PATIENT_NAME : LOCK_TITLE)).toBeOnTheScreen();
});

it('keeps the records reachable after the device passcode is removed', async () => {
  const platform = await launchUnlocked();
  platform.authentication.setSecurityLevel('none');
  await suspendApp(platform, 120);

  fireEvent.press(await screen.findByRole('button', { name: 'Continue without App lock' }));

  expect(await screen.findByText(PATIENT_NAME)).toBeOnTheScreen();
});
