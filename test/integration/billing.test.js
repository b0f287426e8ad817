import { describe, expect, it, vi } from 'vitest';
import { FREE_ENTITLEMENT } from '../../src/rules/tiers.js';
import { createTestDevice } from '../support/createTestDevice.js';

const PACT_ENTITLEMENT = { tier: 'pact', expiresAt: '2027-02-08T12:00:00.000Z', trial: false };

const launchWithBilling = async (initialEntitlement = FREE_ENTITLEMENT) => {
  const device = createTestDevice();
  device.billing = {
    getEntitlement: vi.fn(async () => initialEntitlement),
    purchase: vi.fn(async () => PACT_ENTITLEMENT),
    restore: vi.fn(async () => PACT_ENTITLEMENT),
    manage: vi.fn(async () => {}),
  };
  const app = await device.launchApp();
  const { default: useBillingStore } = await import('../../src/stores/billingStore.js');
  return { device, app, actions: useBillingStore.getState() };
};

describe('entitlement sync', () => {
  it('reads the entitlement at launch', async () => {
    const { app } = await launchWithBilling(PACT_ENTITLEMENT);
    expect(app.readActiveTier()).toBe('pact');
  });

  it('drops a revoked entitlement on foreground', async () => {
    const { device, app } = await launchWithBilling(PACT_ENTITLEMENT);
    device.billing.getEntitlement.mockResolvedValue(FREE_ENTITLEMENT);
    await app.resumeBackgroundWork();
    expect(app.readActiveTier()).toBe('free');
  });

  it('keeps the stored entitlement when the adapter fails', async () => {
    const { device, app } = await launchWithBilling(PACT_ENTITLEMENT);
    device.billing.getEntitlement.mockRejectedValue(new Error('The store is unreachable.'));
    await app.resumeBackgroundWork();
    expect(app.readActiveTier()).toBe('pact');
  });

  it('ignores a result that predates a purchase', async () => {
    const { device, app, actions } = await launchWithBilling();
    device.billing.getEntitlement.mockImplementation(async () => {
      await actions.purchasePlan('pact-month');
      return FREE_ENTITLEMENT;
    });
    await app.resumeBackgroundWork();
    expect(app.readActiveTier()).toBe('pact');
  });

  it('reads the entitlement after Manage', async () => {
    const { device, app, actions } = await launchWithBilling();
    device.billing.getEntitlement.mockResolvedValue(PACT_ENTITLEMENT);
    await actions.manageSubscription();
    expect(app.readActiveTier()).toBe('pact');
  });
});

describe('purchase and restore', () => {
  it('purchases once on a double tap', async () => {
    const { device, actions } = await launchWithBilling();
    await Promise.all([actions.purchasePlan('pact-month'), actions.purchasePlan('pact-month')]);
    expect(device.billing.purchase).toHaveBeenCalledOnce();
  });

  it('distinguishes a full disk from a failed purchase', async () => {
    const { device, actions } = await launchWithBilling();
    device.disk.injectFault('diskFull', 0);
    expect(await actions.purchasePlan('pact-month')).toBe('storageFailed');
  });

  it('does not restore an expired entitlement', async () => {
    const { device, actions } = await launchWithBilling();
    device.now = new Date('2027-03-01');
    expect(await actions.restorePurchases()).toBe('nothingToRestore');
  });

  it('reports an unreachable store on restore', async () => {
    const { device, actions } = await launchWithBilling();
    device.billing.restore.mockRejectedValue(new Error('The store is unreachable.'));
    expect(await actions.restorePurchases()).toBe('storeUnreachable');
  });
});
