import { runDevCommands } from './runDevCommands';

// Longer than the test timeout, so that only a signal ends it in time.
const LONG_RUNNING_COMMAND = 'sleep 120';

test('stops the API when the app exits', async () => {
  await expect(runDevCommands('exit 0', LONG_RUNNING_COMMAND)).resolves.toBeUndefined();
});

test('stops the API and rejects when the app fails', async () => {
  await expect(runDevCommands('exit 1', LONG_RUNNING_COMMAND)).rejects.toBeDefined();
});

test('keeps the app running when the API fails', async () => {
  await expect(runDevCommands('sleep 0.5', 'exit 1')).resolves.toBeUndefined();
});
