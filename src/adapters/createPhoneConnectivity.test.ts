import NetInfo from '@react-native-community/netinfo';
import {createPhoneConnectivity} from './createPhoneConnectivity';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

const subscribeMock = NetInfo.addEventListener as jest.Mock;

function emitState(isConnected: boolean | null) {
  subscribeMock.mock.lastCall[0]({isConnected, isInternetReachable: false});
}

beforeEach(() => {
  jest.clearAllMocks();
});

test('turns the reachability probe off before it subscribes', () => {
  createPhoneConnectivity();
  const {calls, invocationCallOrder} = jest.mocked(NetInfo.configure).mock;
  expect(calls[0][0].reachabilityShouldRun?.()).toBe(false);
  expect(invocationCallOrder[0]).toBeLessThan(
    subscribeMock.mock.invocationCallOrder[0],
  );
});

test.each([
  ['a LAN without internet access', true, true],
  ['an unknown state', true, null],
  ['no network', false, false],
])('for %s, isConnected is %s', (_, expected, nativeValue) => {
  const connectivity = createPhoneConnectivity();
  emitState(nativeValue);
  expect(connectivity.isConnected()).toBe(expected);
});

test('notifies a listener of changes only', () => {
  const listener = jest.fn();
  createPhoneConnectivity().onChange(listener);
  [true, false, false, true].forEach(emitState);
  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('does not notify a listener that has unsubscribed', () => {
  const listener = jest.fn();
  const unsubscribe = createPhoneConnectivity().onChange(listener);
  unsubscribe();
  emitState(false);
  expect(listener).not.toHaveBeenCalled();
});
