import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

/** Presses the control, and lets the promises that it starts settle. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
  await act(async () => undefined);
}

/** Calls each listener added since the mock of `AppState.addEventListener` was last cleared. */
export function emitAppState(state: AppStateStatus): Promise<void> {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  const listeners = calls.filter(([event]) => event === 'change').map(([, listener]) => listener);
  return act(async () => listeners.forEach((listener) => listener(state)));
}
