import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestPhotos } from '../../../test/factories';
import { navigateTo } from '../../../test/navigateTo';
import { renderApp, reportLayouts } from '../../../test/renderApp';
import { getSettings } from '../../services/settings';
import { showAlert } from '../../stores/dialogStore';
import { showToast } from '../../stores/toastStore';

async function presentPhotos() {
  const { context, seed = [] } = await renderApp({
    seedLibrary: (seedContext) => createTestPhotos(seedContext, 2),
  });
  const navigation = await navigateTo('Presentation', {
    content: { kind: 'photos', mediaIds: seed.map((item) => item.id) },
  });
  reportLayouts();
  await screen.findByLabelText(/^Photo of/);
  return { context, navigation };
}

it('records that it is presenting before it shows a photo', async () => {
  const { context } = await presentPhotos();

  expect((await getSettings(context)).isPresenting).toBe(true);
});

it('stops at the last of the chosen photos', async () => {
  await presentPhotos();

  fireEvent.press(screen.getByRole('button', { name: 'Next' }));

  await screen.findByLabelText(/^Photo of/);
  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
});

it('stays open when going back fails to authenticate', async () => {
  const { context, navigation } = await presentPhotos();
  context.platform.authentication.setResult('failed');

  await act(async () => navigation.popToTop());

  await waitFor(() => expect(context.platform.authentication.promptMessages).toHaveLength(1));
  expect(await act(() => getSettings(context))).toMatchObject({ isPresenting: true });
  expect(screen.getByTestId('presentation')).toBeOnTheScreen();
});

it('ends when the owner authenticates', async () => {
  const { context } = await presentPhotos();

  fireEvent.press(screen.getByRole('button', { name: 'End presentation' }));

  await waitFor(() => expect(screen.queryByTestId('presentation')).toBeNull());
  expect((await getSettings(context)).isPresenting).toBe(false);
});

it('shows no toast', async () => {
  await presentPhotos();

  act(() => showToast({ message: 'Hana Sato moved to Trash' }));

  expect(screen.queryByText(/Hana Sato/)).toBeNull();
});

it('holds a dialog back until the presentation has ended', async () => {
  await presentPhotos();

  act(() => void showAlert({ title: 'Skipped: Hana Sato.jpg' }));

  expect(screen.queryByText(/Hana Sato/)).toBeNull();
  fireEvent.press(screen.getByRole('button', { name: 'End presentation' }));
  expect(await screen.findByText(/Hana Sato/)).toBeOnTheScreen();
});
