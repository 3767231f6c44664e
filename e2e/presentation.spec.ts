import { captureScreen, dragWithin, expect, test } from './support';
import { getButton, openCompare } from './support/comparisons';

test.beforeEach(async ({ page, dev }) => {
  await dev.loadSampleData(['Anders Lindqvist']);
  await openCompare(page, 'Anders Lindqvist');
  await getButton(page, 'Present').click();
  await expect(page.getByTestId('presentation').getByTestId('comparison')).toBeVisible();
});

test('shows only the comparison, with a divider that the patient can move', async ({ page }) => {
  await captureScreen(page, 'presentation-comparison');

  await dragWithin(
    page.getByTestId('presentation').getByTestId('comparison'),
    { x: 0.6, y: 0.4 },
    { x: 0.2, y: 0.4 },
  );

  await expect(page.getByRole('slider', { name: 'Divider' })).toHaveAttribute(
    'aria-valuenow',
    '20',
  );
  await expect(page.getByRole('button')).toHaveAccessibleName('End presentation');
  await expect(page.getByText('Anders Lindqvist').filter({ visible: true })).toHaveCount(0);
});

test('ends only when the owner authenticates', async ({ page, dev }) => {
  await dev.updateSimulation({ unlockOutcome: 'failed' });
  await getButton(page, 'End presentation').click();
  await expect(getButton(page, 'Save comparison')).toBeHidden();

  await dev.updateSimulation({ unlockOutcome: 'success' });
  await getButton(page, 'End presentation').click();

  await expect(getButton(page, 'Save comparison')).toBeVisible();
});
