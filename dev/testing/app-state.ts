import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

/** Calls the listeners that React Native's Jest mock of `AppState` has recorded. */
export async function emitAppState(state: AppStateStatus): Promise<void> {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  await act(async () => {
    for (const [eventName, listener] of calls) if (eventName === 'change') listener(state);
  });
}
