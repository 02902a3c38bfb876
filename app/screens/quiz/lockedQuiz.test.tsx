import { screen } from '@testing-library/react-native';

import { openQuiz } from '@/dev/testing/openQuiz';
import { renderApp } from '@/dev/testing/renderApp';
import { createTestDevice } from '@/dev/testing/testDevice';
import { pressControl } from '@/dev/testing/userActions';
import { unlockModules } from '@/dev/unlockModules';

beforeEach(async () => {
  const device = createTestDevice();
  const storage = await device.launch();
  await unlockModules(storage, [1]);
  await openQuiz({ kind: 'customPractice', questionIds: ['braking-systems-001'] }, storage, device);
  await storage.entitlements.update([], await storage.entitlements.getPaymentIds());
  await renderApp(device);
  await pressControl(/^Continue/);
});

test('practice of a refunded module shows the lock in place of its question', async () => {
  expect(await screen.findByText('This is part of Module 1')).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: /^A\. / })).toBeNull();
});

test('buying the module again resumes the practice', async () => {
  await pressControl('Unlock Module 1');
  await pressControl(/^Buy for/);
  await pressControl('Continue');
  expect(await screen.findByRole('radio', { name: /^A\. / })).toBeOnTheScreen();
});
