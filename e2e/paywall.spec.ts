import { captureScreen, expect, test } from './support';

async function openPaywall(page) {
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Upgrade' }).click();
  return page.getByRole('dialog', { name: 'Sameframe Pro' });
}

test('a purchase closes back to the screen that opened the Paywall', async ({ page }) => {
  const paywall = await openPaywall(page);
  await expect(paywall.getByRole('button', { name: /79\.99 a year$/ })).toBeVisible();
  await captureScreen(page, 'paywall');

  await paywall.getByRole('radio', { name: /^Monthly/ }).click();
  await paywall.getByRole('button', { name: /9\.99 a month$/ }).click();

  await expect(paywall).toBeHidden();
  await expect(page.getByText(/^Active until/)).toBeVisible();
});

for (const [outcome, expectedText] of [
  ['cancel', 'The purchase was cancelled'],
  ['failure', 'The purchase did not go through'],
]) {
  test(`a purchase that ends in ${outcome} says so`, async ({ page, dev }) => {
    await dev.setBillingOutcome(outcome);
    const paywall = await openPaywall(page);

    await paywall.getByRole('button', { name: /^Buy/ }).click();

    await expect(paywall.getByText(expectedText)).toBeVisible();
    await captureScreen(page, `paywall-${outcome}`);
  });
}

test('an unreachable store offers Retry', async ({ page, dev }) => {
  await dev.setBillingOutcome('unreachable');
  const paywall = await openPaywall(page);
  await expect(paywall.getByText('The store could not be reached')).toBeVisible();
  await captureScreen(page, 'paywall-unreachable');
  await dev.setBillingOutcome('success');

  await paywall.getByRole('button', { name: 'Retry' }).click();

  await expect(paywall.getByRole('button', { name: /^Buy/ })).toBeVisible();
});

test('Restore says when there is nothing to restore', async ({ page }) => {
  const paywall = await openPaywall(page);

  await paywall.getByRole('button', { name: 'Restore purchases' }).click();

  await expect(paywall.getByText('No active subscription was found')).toBeVisible();
  await captureScreen(page, 'paywall-nothing-to-restore');
});

test('Restore finds a subscription from another device', async ({ page }) => {
  const paywall = await openPaywall(page);
  await page.evaluate(() =>
    window.sameframeDev.getContext().platform.billing.purchase('sameframe.pro.yearly'),
  );

  await paywall.getByRole('button', { name: 'Restore purchases' }).click();

  await expect(page.getByRole('status')).toContainText('Sameframe Pro is restored');
});

test('a subscriber is offered no purchase', async ({ page, dev }) => {
  await dev.setSubscription('active');
  await page.getByRole('button', { name: 'Settings' }).click();

  await page.getByRole('button', { name: 'Details' }).click();

  await expect(page.getByText('Your subscription is active')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Buy/ })).toBeHidden();
  await captureScreen(page, 'paywall-subscribed');
});
