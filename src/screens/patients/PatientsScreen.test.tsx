import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestPatient } from '../../../test/factories';
import { renderApp } from '../../../test/renderApp';
import { getDraftSlot } from '../../stores/draftStore';

afterEach(() => getDraftSlot('patient:new').clearDraft());

async function pressButton(name: string | RegExp): Promise<void> {
  const [button] = await screen.findAllByRole('button', { name });
  if (button) fireEvent.press(button);
}

async function typeNewPatient(name: string): Promise<void> {
  await pressButton('Add patient');
  fireEvent.changeText(await screen.findByLabelText('Name or code'), name);
}

it('saves one patient when Save is pressed twice', async () => {
  const { context } = await renderApp();
  await typeNewPatient('Ana Ruiz');
  const saveButton = screen.getByRole('button', { name: 'Save' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);

  await screen.findByText('The first photo starts today’s visit.');
  expect(await context.database.reader.values('select display_name from patients')).toEqual([
    ['Ana Ruiz'],
  ]);
});

it('starts the next form empty after a save', async () => {
  await renderApp();
  await typeNewPatient('Ana Ruiz');
  await pressButton('Save');
  await screen.findByText('The first photo starts today’s visit.');

  await pressButton('Back');
  await pressButton('Add patient');

  expect(await screen.findByLabelText('Name or code')).toHaveDisplayValue('');
});

it('asks before discarding typed text', async () => {
  await renderApp();
  await typeNewPatient('Ana Ruiz');

  await pressButton('Cancel');
  await pressButton('Keep editing');

  expect(await screen.findByLabelText('Name or code')).toHaveDisplayValue('Ana Ruiz');
});

it('shows an unfinished form again after the screens were unmounted, as by the lock', async () => {
  await renderApp();
  await typeNewPatient('Ana Ruiz');
  screen.unmount();

  await renderApp();
  await pressButton('Add patient');

  expect(await screen.findByLabelText('Name or code')).toHaveDisplayValue('Ana Ruiz');
});

it('clears a birth date that was added', async () => {
  await renderApp();
  await typeNewPatient('Ana Ruiz');
  await pressButton('Add date of birth');

  await pressButton('Clear date of birth');

  expect(screen.queryByLabelText('Date of birth')).toBeNull();
});

it('lets a screen reader step through the sections that have patients', async () => {
  await renderApp({
    seedLibrary: async (context) => {
      for (const name of ['Ana', 'Mia', 'Max', 'Sam', 'Tom', 'Zoe'])
        await createTestPatient(context, name);
    },
  });
  const index = await screen.findByRole('adjustable', { name: 'Section index' });

  fireEvent(index, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  await waitFor(() => expect(index).toHaveAccessibilityValue({ text: 'M' }));
});
