import {act, screen} from '@testing-library/react-native';
import {millisecondsInDay} from 'date-fns/constants';
import type {FakeBilling} from '../fakes/FakeBilling';
import {buildPlaylist} from '../support/buildPlaylist';
import {createTestDependencies} from '../support/createTestDependencies';
import {emitAppState} from '../support/deviceActions';
import {
  closePlayer,
  getPlayer,
  playToPosition,
  waitForPlayer,
} from '../support/playerActions';
import {
  renderApp,
  renderAppWithPlaylist,
  restartApp,
} from '../support/renderApp';
import {renderMoviePlayer} from '../support/renderPlayer';
import {pressButton, selectTab} from '../support/userActions';

const PAYWALL_TITLE = 'Keep watching with Cueshelf Premium';
const PLAYLIST = buildPlaylist({channels: ['Harbor News']});

async function playChannel() {
  await pressButton('All channels');
  await pressButton(/^Harbor News/);
}

async function renderPaywall(billingState: Partial<FakeBilling> = {}) {
  const dependencies = await renderAppWithPlaylist(PLAYLIST);
  await act(async () => dependencies.billing.setStatus('expired'));
  Object.assign(dependencies.billing, billingState);
  await playChannel();
  await screen.findByText(PAYWALL_TITLE);
  return dependencies;
}

describe('the Paywall', () => {
  test('continues to the selected channel after a purchase at the store price', async () => {
    await renderPaywall();
    await screen.findByText('14,99 €');
    await pressButton('Subscribe');
    expect((await waitForPlayer()).source.url).toContain('/live/0.m3u8');
  });

  test('stays open without an error after a canceled purchase', async () => {
    await renderPaywall({purchaseOutcome: 'canceled'});
    await pressButton('Subscribe');
    await screen.findByRole('button', {name: 'Subscribe', disabled: false});
    expect(screen.getByText(PAYWALL_TITLE)).toBeOnTheScreen();
    expect(screen.queryByText('The purchase did not go through')).toBeNull();
  });

  test('reports a refused purchase', async () => {
    await renderPaywall({purchaseOutcome: 'refused'});
    await pressButton('Subscribe');
    expect(
      await screen.findByText('The purchase did not go through'),
    ).toBeOnTheScreen();
  });

  test('plays only after a pending purchase is approved', async () => {
    const {billing} = await renderPaywall({purchaseOutcome: 'pending'});
    await pressButton('Subscribe');
    await screen.findByText('Your purchase is pending');
    expect(getPlayer).toThrow();
    await act(async () => billing.setStatus('active'));
    await waitForPlayer();
  });

  test('explains a restore that finds no purchase', async () => {
    await renderPaywall();
    await pressButton('Restore Purchases');
    await screen.findByText(/has no active Cueshelf subscription/);
    expect(screen.getByText(PAYWALL_TITLE)).toBeOnTheScreen();
  });

  test('offers a retry when the price cannot be loaded', async () => {
    const {billing} = await renderPaywall({failure: 'unreachable'});
    await screen.findByText('The yearly plan could not be loaded');
    billing.failure = null;
    await pressButton('Try again');
    expect(await screen.findByText('14,99 €')).toBeOnTheScreen();
  });

  test.each([
    ['appStore', true],
    ['googlePlay', false],
  ] as const)(
    'on %s, promises family sharing: %s',
    async (provider, isPromised) => {
      await renderPaywall({provider});
      await screen.findByText('14,99 €');
      expect(screen.queryByText(/family/) !== null).toBe(isPromised);
    },
  );

  test.each([
    ['Recents', /^Play Heat/],
    ['Movies', /^(Resume|Continue).*Heat/],
  ])('blocks resuming from the %s tab', async (tabName, buttonName) => {
    const {billing} = await renderMoviePlayer();
    await playToPosition({positionSec: 300, durationSec: 3600});
    await closePlayer();
    await pressButton('Back');
    await act(async () => billing.setStatus('expired'));
    await selectTab(tabName);
    await pressButton(buttonName);
    expect(await screen.findByText(PAYWALL_TITLE)).toBeOnTheScreen();
  });

  test('blocks a paused movie, which resumes after a purchase', async () => {
    const {clock} = await renderMoviePlayer();
    await playToPosition({positionSec: 300, durationSec: 3600});
    await pressButton('Pause');
    clock.setTime(clock.now() + 91 * millisecondsInDay);

    await pressButton('Play');
    await screen.findByText('14,99 €');
    await pressButton('Subscribe');

    expect((await waitForPlayer()).source.startPositionSec).toBe(300);
  });
});

test('reinstalling does not reset the trial', async () => {
  const {billing, clock} = await renderApp();
  screen.unmount();
  clock.advanceTime(28 * millisecondsInDay);

  await renderApp({...createTestDependencies(), billing, clock});
  await pressButton('Settings');

  expect(await screen.findByText('62 days left')).toBeOnTheScreen();
});

test('a subscriber launches and plays while the app store does not respond', async () => {
  const dependencies = await renderAppWithPlaylist(PLAYLIST);
  await act(async () => dependencies.billing.setStatus('active'));
  dependencies.billing.failure = 'timeout';
  await restartApp(dependencies);
  await playChannel();
  expect((await waitForPlayer()).source.url).toContain('/live/0.m3u8');
});

test('subscribing during the trial returns to Settings with the paid period', async () => {
  await renderApp();
  await pressButton('Settings');
  await pressButton('Free trial, 90 days left');
  await screen.findByText('14,99 €');
  await pressButton('Subscribe');
  expect(
    await screen.findByText(/^Paid until Jan 1\d, 2028/),
  ).toBeOnTheScreen();
});

test('a subscription shared while the app was in the background appears in Settings', async () => {
  const {billing} = await renderApp();
  await pressButton('Settings');
  billing.subscription = {expiresAt: null, familyShared: true};
  await emitAppState('active');
  expect(await screen.findByText('Shared by your family')).toBeOnTheScreen();
});
