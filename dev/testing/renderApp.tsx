import { App } from '@/app/App';
import { render, screen } from '@testing-library/react-native';

import type { TestDevice } from './testDevice';

/** Renders the whole app with its native components, and waits for the tabs. */
export async function renderApp(device: TestDevice): Promise<void> {
  render(<App services={device.services} />);
  await screen.findByRole('button', { name: 'Home', selected: true }, { timeout: 20_000 });
}
