import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestPatient } from '../../../test/factories';
import { createScreenTestPlatform, renderApp } from '../../../test/renderApp';
import { bindAccount } from '../../db/queries/replicationState';
import { updateSettings } from '../../services/settings';
import { storeCredentials } from '../../sync/credentials';

const CREDENTIALS = {
  serverUrl: 'https://sync.test',
  accountId: 'account',
  email: null,
  sessionToken: 'token',
};

async function pressButton(name: string): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function renderOfflineApp() {
  const platform = createScreenTestPlatform();
  platform.network.setOnline(false);
  return renderApp({
    platform,
    async seedLibrary(context) {
      await createTestPatient(context);
      await storeCredentials(platform, CREDENTIALS);
      await context.database.runTransaction((transaction) => bindAccount(transaction, CREDENTIALS));
      await updateSettings(context, { syncEnabled: true });
    },
  });
}

it('refuses a server address without HTTPS beside the field', async () => {
  const platform = createScreenTestPlatform();
  platform.server.allowsHttp = false;
  await renderApp({ platform });
  await pressButton('Sync off');
  await pressButton('Set up sync');

  fireEvent.changeText(await screen.findByLabelText('Server address'), 'http://sync.test');
  await pressButton('Sign in');

  expect(await screen.findByText('The address must start with https://.')).toBeOnTheScreen();
});

it('lists what is waiting under the offline chip', async () => {
  await renderOfflineApp();

  await pressButton('Offline – will sync');

  expect(await screen.findByText('Patient details')).toBeOnTheScreen();
});

it('prints the recovery key after device authentication', async () => {
  const { context } = await renderApp();
  const printHtml = jest.spyOn(context.platform.printer, 'printHtml');
  await pressButton('Settings');
  await pressButton('Recovery key');
  await pressButton('Show recovery key');
  const shownKey = (await screen.findByTestId('recovery-key')).props.children;

  await pressButton('Print');

  await waitFor(() => expect(printHtml).toHaveBeenCalledWith(expect.stringContaining(shownKey)));
  expect(context.platform.authentication.promptMessages).toEqual(['Show your recovery key']);
});
