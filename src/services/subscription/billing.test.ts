import { MONTHLY_PRODUCT } from '../../../dev/fakeBilling';
import { createTestContext } from '../../../test/createTestContext';
import { createTestPhoto, createTestPhotos } from '../../../test/factories';
import { expectLibraryIntact } from '../../../test/libraryChecks';
import { MILLISECONDS_PER_DAY } from '../../models/dates';
import { moveToTrash } from '../trash/trash';
import { purchaseSubscription, refreshEntitlement, restorePurchases } from './billing';
import { getPlan } from './plan';

async function createSubscribedContext() {
  const context = await createTestContext();
  await purchaseSubscription(context, MONTHLY_PRODUCT.productId);
  return context;
}

it('removes the cap after a purchase', async () => {
  const context = await createSubscribedContext();

  expect(await getPlan(context)).toMatchObject({ isSubscribed: true, remainingCapacity: Infinity });
});

it.each([
  ['cancel', 'purchase-cancelled'],
  ['failure', 'purchase-failed'],
  ['unreachable', 'store-unreachable'],
])('grants nothing when the purchase outcome is %s', async (outcome, code) => {
  const context = await createTestContext();
  context.platform.billing.setOutcome(outcome);

  await expect(purchaseSubscription(context, MONTHLY_PRODUCT.productId)).rejects.toMatchObject({
    code,
  });

  expect((await getPlan(context)).isSubscribed).toBe(false);
});

it.each([
  [30, true],
  [32, false],
])('with the store unreachable for %d days, isSubscribed is %s', async (dayCount, expected) => {
  const context = await createSubscribedContext();
  context.platform.billing.setOutcome('unreachable');
  context.platform.clock.advanceTime(dayCount * MILLISECONDS_PER_DAY);

  await refreshEntitlement(context);

  expect((await getPlan(context)).isSubscribed).toBe(expected);
});

it.each([true, false])('restores %s when that is what the store holds', async (isActive) => {
  const context = await createTestContext();
  context.platform.billing.setSubscriptionActive(isActive);

  expect(await restorePurchases(context)).toBe(isActive);
});

describe('after a lapse with 80 items', () => {
  let context;
  let photos;

  beforeEach(async () => {
    context = await createSubscribedContext();
    photos = await createTestPhotos(context, 80);
    context.platform.billing.lapseSubscription();
    await refreshEntitlement(context);
  });

  it('deletes nothing', async () => {
    expect(await getPlan(context)).toMatchObject({ isSubscribed: false, activeItemCount: 80 });
    await expectLibraryIntact(context);
  });

  it('blocks capture until 49 items remain', async () => {
    for (const { id } of photos.slice(50)) await moveToTrash(context, [{ type: 'mediaItem', id }]);
    await expect(createTestPhoto(context)).rejects.toMatchObject({ code: 'free-cap-reached' });

    await moveToTrash(context, [{ type: 'mediaItem', id: photos[0].id }]);
    await createTestPhoto(context);

    expect((await getPlan(context)).activeItemCount).toBe(50);
  });
});
