import { act, screen } from '@testing-library/react-native';
import { STORE_TIMEOUT_MS } from '../../constants/subscription';
import { createFakeBilling } from '../../dev/fakes/createFakeBilling';
import { addSecondProject } from '../support/addSecondProject';
import { advanceTime } from '../support/appEvents';
import { createTestServices } from '../support/createTestServices';
import { openProject, renderApp, restartApp } from '../support/renderApp';
import { seedProject } from '../support/seedRecords';
import { fillField, pressButton, pressButtons, pressTab } from '../support/userActions';

const PAYWALL_TITLE = 'Esquadro monthly subscription';
const NEW_PROJECT_TITLE = 'Choose a client';

async function openSubscriptionScreen(services) {
  await renderApp(services);
  await pressTab('Settings');
  await pressButton('Subscription');
}

describe('paywall', () => {
  test('resumes the gated action after a purchase', async () => {
    await addSecondProject();

    await pressButton('Start free trial');

    expect(await screen.findByText(NEW_PROJECT_TITLE)).toBeOnTheScreen();
  });

  test('drops the gated action when closed', async () => {
    await addSecondProject();

    await pressButton('Close');

    expect(await screen.findByRole('button', { name: 'Add project' })).toBeOnTheScreen();
    expect(screen.queryByText(NEW_PROJECT_TITLE)).toBeNull();
  });

  test.each([
    ['cancelled', /You were not charged/],
    ['failed', /could not complete/],
    ['pending', /waiting for your payment/],
  ])('explains a %s purchase', async (purchaseOutcome, expectedMessage) => {
    await addSecondProject({ purchaseOutcome });

    await pressButton('Start free trial');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('unlocks when a pending payment is confirmed', async () => {
    const { billing } = await addSecondProject({ purchaseOutcome: 'pending' });
    await pressButton('Start free trial');

    await act(async () => billing.setState({ active: true }));

    expect(await screen.findByText(NEW_PROJECT_TITLE)).toBeOnTheScreen();
  });

  test('says so when a purchase hangs', async () => {
    await addSecondProject({ purchaseDelayMs: 3 * STORE_TIMEOUT_MS });
    await pressButton('Start free trial');

    await advanceTime(STORE_TIMEOUT_MS);

    expect(screen.getByText(/taking long to answer/)).toBeOnTheScreen();
  });

  test('applies a purchase that ends after the timeout', async () => {
    await addSecondProject({ purchaseDelayMs: 3 * STORE_TIMEOUT_MS });
    await pressButton('Start free trial');

    await advanceTime(3 * STORE_TIMEOUT_MS);

    expect(await screen.findByText(NEW_PROJECT_TITLE)).toBeOnTheScreen();
  });

  test('loads the price on retry after the store was unreachable', async () => {
    const { billing } = await addSecondProject({ isReachable: false });
    await screen.findByText(/store could not be reached/);
    await act(async () => billing.setState({ isReachable: true }));

    await pressButton('Try again');

    expect(await screen.findByText('R$ 49,90 a month')).toBeOnTheScreen();
  });

  test('opens the privacy text', async () => {
    await addSecondProject();

    await pressButton('Privacy');

    expect(await screen.findByText(/no account and no server/)).toBeOnTheScreen();
  });
});

describe('without a subscription', () => {
  test('the first project is free', async () => {
    await renderApp(await createTestServices({ billing: createFakeBilling({ active: false }) }));

    await pressTab('Projects');
    await pressButton('Add project');

    expect(await screen.findByText(NEW_PROJECT_TITLE)).toBeOnTheScreen();
  });

  test('saving a project opens the paywall if another was added meanwhile', async () => {
    const { database } = await renderApp(
      await createTestServices({ billing: createFakeBilling({ active: false }) }),
    );
    await pressTab('Projects');
    await pressButton('Add project');
    await act(() => seedProject(database));

    await pressButton('Casa Ipê');
    await fillField('Project name', 'Pantry');
    await pressButton('Save');

    expect(await screen.findByText(PAYWALL_TITLE)).toBeOnTheScreen();
  });

  test('duplicating a project opens the paywall', async () => {
    await addSecondProject();
    await pressButton('Close');
    await openProject();

    await pressButton('Project menu');
    await pressButton('Duplicate project');

    expect(await screen.findByText(PAYWALL_TITLE)).toBeOnTheScreen();
  });

  test('an existing project stays editable', async () => {
    await addSecondProject();
    await pressButton('Close');
    await openProject();

    await pressButton('Project menu');
    await pressButton('Rename project');
    await fillField('Project name', 'Pantry');
    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'Pantry' })).toBeOnTheScreen();
  });
});

describe('cached entitlement', () => {
  // The tests start at 2027-01-11T11:00Z.
  test.each([
    ['2027-01-04T11:01:00.000Z', NEW_PROJECT_TITLE],
    ['2027-01-04T10:59:00.000Z', PAYWALL_TITLE],
  ])('offline with expiresAt %s, a gated action shows "%s"', async (expiresAt, expectedTitle) => {
    await addSecondProject({
      isReachable: false,
      cachedEntitlement: { active: true, trialUsed: true, expiresAt },
    });

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  test('is used while the store never answers', async () => {
    await addSecondProject({
      billing: { ...createFakeBilling(), getEntitlement: () => new Promise(() => {}) },
      cachedEntitlement: { active: true, trialUsed: true, expiresAt: '2027-02-01T00:00:00.000Z' },
    });

    expect(await screen.findByText(NEW_PROJECT_TITLE)).toBeOnTheScreen();
  });

  test('survives a restart without a connection', async () => {
    const services = await addSecondProject({ active: true });
    await restartApp({ ...services, billing: createFakeBilling({ isReachable: false }) });

    await pressTab('Projects');
    await pressButton('Add project');

    expect(await screen.findByText(NEW_PROJECT_TITLE)).toBeOnTheScreen();
  });
});

describe('subscription screen', () => {
  test('Restore activates a subscription that the store finds', async () => {
    const billing = {
      ...createFakeBilling({ active: false }),
      restore: createFakeBilling().restore,
    };
    await openSubscriptionScreen(await createTestServices({ billing }));

    await pressButton('Restore');

    expect(await screen.findByText('Active')).toBeOnTheScreen();
  });

  test('Restore says when the account has no subscription', async () => {
    await openSubscriptionScreen(
      await createTestServices({ billing: createFakeBilling({ active: false }) }),
    );

    await pressButton('Restore');

    expect(await screen.findByText(/has no active subscription/)).toBeOnTheScreen();
  });

  test('subscribing removes the message that Restore found nothing', async () => {
    await openSubscriptionScreen(
      await createTestServices({ billing: createFakeBilling({ active: false }) }),
    );

    await pressButtons('Restore', 'Subscribe', 'Start free trial');

    await screen.findByText('Active');
    expect(screen.queryByText(/has no active subscription/)).toBeNull();
  });

  test('opens the management page of the store', async () => {
    const services = await createTestServices();
    await openSubscriptionScreen(services);

    await pressButton('Manage in the store');

    expect(services.linking.openedUrls).toEqual([services.billing.managementUrl]);
  });
});
