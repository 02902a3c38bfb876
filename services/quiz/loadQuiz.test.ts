import { openQuiz } from '@/dev/testing/openQuiz';
import { createTestDevice, type TestDevice } from '@/dev/testing/testDevice';
import { unlockModules } from '@/dev/unlockModules';

import { loadQuiz } from './loadQuiz';
import type { QuizRequest } from './startQuiz';
import type { AppStorage } from '../storage/appStorage';

const PAID_TOPIC: QuizRequest = { kind: 'topic', refId: 'braking-systems' };

let device: TestDevice;
let storage: AppStorage;

beforeEach(async () => {
  device = createTestDevice();
  storage = await device.launch();
  await unlockModules(storage, [1, 2]);
});

async function loadAfterRefund(attemptId: string) {
  await storage.entitlements.update([], await storage.entitlements.getPaymentIds());
  return loadQuiz(attemptId, storage, device.clock.getNow());
}

test.each<[QuizRequest, number | null]>([
  [PAID_TOPIC, 1],
  [{ kind: 'customPractice', questionIds: ['braking-systems-001'] }, 1],
  [{ kind: 'spacedRepetition', questionIds: ['braking-systems-001'] }, 1],
  [{ kind: 'caseMock', refId: '1' }, 2],
  [{ kind: 'topic', refId: 'carrying-passengers' }, null],
  [{ kind: 'theoryMock' }, null],
])('after a refund, resuming %j needs module %s', async (request, moduleId) => {
  const { attemptId } = await openQuiz(request, storage, device);
  expect(await loadAfterRefund(attemptId)).toMatchObject({ missingModuleId: moduleId });
});

test('a submitted attempt stays open after a refund', async () => {
  const quiz = await openQuiz(PAID_TOPIC, storage, device);
  await quiz.answer(true);
  await quiz.submit();
  expect(await loadAfterRefund(quiz.attemptId)).toMatchObject({ missingModuleId: null });
});
