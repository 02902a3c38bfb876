import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { APP_VERSION, SUPPORT_EMAIL } from '@/config/environment';
import { renderApp } from '@/dev/testing/renderApp';
import { createTestDevice, type TestDevice } from '@/dev/testing/testDevice';
import { pressControl } from '@/dev/testing/userActions';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

let device: TestDevice;

beforeEach(async () => {
  device = createTestDevice();
  await renderApp(device);
  await pressControl('More');
  await pressControl('Contact');
});

test('opens an email to support with the app version and device id', async () => {
  await pressControl('Write an email');
  const deviceId = await device.services.secureStore.getItem('deviceId');
  const url = decodeURIComponent(device.links.openedUrls[0] ?? '');
  expect(url).toContain(`mailto:${SUPPORT_EMAIL}?`);
  expect(url).toContain(`App version: ${APP_VERSION}\r\nDevice id: ${deviceId}`);
});

test('shows the address to copy where there is no mail app', async () => {
  device.links.canOpen = false;
  await pressControl('Write an email');
  expect(screen.getByText(SUPPORT_EMAIL)).toBeTruthy();
  await pressControl('Copy address');
  expect(setStringAsync).toHaveBeenCalledWith(SUPPORT_EMAIL);
});
