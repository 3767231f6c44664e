import { fireEvent, render, screen } from '@testing-library/react-native';

import { createScreenTestPlatform, renderApp } from '../test/renderApp';
import { App } from './App';

it('opens on the empty Patients screen', async () => {
  await renderApp();

  expect(await screen.findByText('No patients yet')).toBeOnTheScreen();
});

it('reports a storage failure at launch and recovers on Try again', async () => {
  const platform = createScreenTestPlatform();
  jest.spyOn(platform.sqlite, 'openConnection').mockRejectedValueOnce(new Error('disk I/O error'));
  render(<App platform={platform} />);
  await screen.findByText('Could not open your records');

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('No patients yet')).toBeOnTheScreen();
});

it('offers a way back after a screen throws', async () => {
  const platform = createScreenTestPlatform();
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const subscribeToState = jest
    .spyOn(platform.lifecycle, 'subscribeToState')
    .mockImplementation(() => {
      throw new Error('Injected failure');
    });
  render(<App platform={platform} />);
  await screen.findByText('Something went wrong');
  subscribeToState.mockRestore();
  consoleError.mockRestore();

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('No patients yet')).toBeOnTheScreen();
});
