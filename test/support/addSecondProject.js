import { createFakeBilling } from '../../dev/fakes/createFakeBilling';
import { writeCachedEntitlement } from '../../repositories/entitlementCache';
import { createTestServices } from './createTestServices';
import { renderApp } from './renderApp';
import { seedProject } from './seedRecords';
import { pressButton, pressTab } from './userActions';

/** Starts the app with one project and taps "Add project", which is gated. Returns the services. */
export async function addSecondProject({ billing, cachedEntitlement, ...storeState } = {}) {
  const services = await createTestServices({
    billing: billing ?? createFakeBilling({ active: false, ...storeState }),
  });
  if (cachedEntitlement)
    await writeCachedEntitlement(services.secureStore, {
      lastCheckedAt: null,
      ...cachedEntitlement,
    });
  await seedProject(services.database);
  await renderApp(services);
  await pressTab('Projects');
  await pressButton('Add project');
  return services;
}
