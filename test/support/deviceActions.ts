import {act} from '@testing-library/react-native';
import {AppState, type AppStateStatus} from 'react-native';
import {FakeClock} from '../fakes/FakeClock';

/** Calls the "change" listeners that have not been removed. */
export async function emitAppState(state: AppStateStatus) {
  const {calls, results} = jest.mocked(AppState.addEventListener).mock;
  const activeCalls = calls.filter(
    ([eventName], index) =>
      eventName === 'change' &&
      results[index].value.remove.mock.calls.length === 0,
  );
  await act(async () => activeCalls.forEach(([, listener]) => listener(state)));
}

export async function advanceClock(clock: FakeClock, durationMs: number) {
  await act(async () => clock.advanceTime(durationMs));
}
