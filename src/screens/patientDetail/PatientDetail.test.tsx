import { act, fireEvent, screen } from '@testing-library/react-native';
import { eq } from 'drizzle-orm';
import { BackHandler, Platform } from 'react-native';

import type { TestContext } from '../../../test/createTestContext';
import { createTestPatient, createTestPhoto, setSubscribed } from '../../../test/factories';
import { renderApp } from '../../../test/renderApp';
import { purgeRecords } from '../../db/records';
import { patients } from '../../db/schema/library';
import { createComparisonView } from '../../models/comparison';
import { getDefaultTagId } from '../../models/derivedIds';
import { saveComparison } from '../../services/comparisons/comparisons';

afterEach(() => jest.restoreAllMocks());

async function pressControl(role: string, name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
}

async function seedComparedPair(context: TestContext): Promise<void> {
  await setSubscribed(context, true);
  await createTestPatient(context, 'Marta Nowak');
  const before = await createTestPhoto(context, {
    visit: { date: '2020-01-01' },
    viewName: 'Overview',
  });
  const after = await createTestPhoto(context, {
    patientId: before.patientId,
    visit: { date: '2020-01-15' },
    locationId: getDefaultTagId('location', 'Scalp'),
    procedureId: getDefaultTagId('procedure', 'Biopsy'),
  });
  await saveComparison(context, createComparisonView(before.id, after.id));
}

async function openComparedPair(): Promise<void> {
  await renderApp({ seedLibrary: seedComparedPair });
  await pressControl('button', /^Chiara Bellini/);
}

it('keeps counting days from the first visit when a filter hides it', async () => {
  await openComparedPair();

  await pressControl('button', 'All procedures');
  await pressControl('menuitem', 'Biopsy');

  expect(await screen.findByText('Day 14')).toBeOnTheScreen();
  expect(screen.queryByText('First visit')).toBeNull();
});

it('offers to clear filters that match nothing', async () => {
  await openComparedPair();
  await pressControl('button', 'All procedures');
  await pressControl('menuitem', 'Biopsy');
  await pressControl('button', 'All locations');
  await pressControl('menuitem', 'Left forearm');

  await pressControl('button', 'Clear filters');

  expect(await screen.findAllByRole('button', { name: /^Photo/ })).toHaveLength(2);
});

it('drops an item from the selection when a filter hides it', async () => {
  await openComparedPair();
  await pressControl('button', 'Select');
  await pressControl('checkbox', /Overview/);

  await pressControl('button', 'All procedures');
  await pressControl('menuitem', 'Biopsy');

  expect(await screen.findByText('0 selected')).toBeOnTheScreen();
});

it('warns before a move removes a saved comparison', async () => {
  await openComparedPair();
  await pressControl('button', 'Select');
  await pressControl('checkbox', /Overview/);

  await pressControl('button', 'Move');
  await pressControl('menuitem', 'To another patient');
  await pressControl('button', /^Marta Nowak/);

  expect(await screen.findByText('Remove 1 saved comparison?')).toBeOnTheScreen();
});

it('leaves Select mode, not the patient, on Android back', async () => {
  await openComparedPair();
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await pressControl('button', 'Select');
  await screen.findByText('0 selected');

  act(() => void addListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 }));

  expect(await screen.findByRole('button', { name: 'Select' })).toBeOnTheScreen();
});

it('offers no capture or editing for recovered items', async () => {
  await renderApp({
    seedLibrary: async (context) => {
      const { patientId } = await createTestPhoto(context);
      await context.database.runTransaction((transaction) =>
        purgeRecords(transaction, 'patient', eq(patients.id, patientId)),
      );
    },
  });
  await pressControl('button', /^Recovered items/);
  await screen.findByRole('button', { name: /^Photo/ });
  expect(screen.queryByRole('button', { name: 'Capture' })).toBeNull();

  await pressControl('button', 'Patient actions');

  expect(await screen.findByRole('menuitem')).toHaveAccessibleName('Move to Trash');
});
