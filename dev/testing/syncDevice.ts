import { randomUUID } from 'node:crypto';

import { selectAttempts } from '@/database/progress/attemptRows';
import { selectMarks } from '@/database/progress/markRows';
import { isAnswered } from '@/domain/attempts/attempt';
import type { SyncRows } from '@/domain/sync/versions';
import type { Credentials } from '@/services/account/accountApi';
import { createTokenStore } from '@/services/account/tokenStore';
import { launchApp } from '@/services/launch';

import { openQuiz } from './openQuiz';
import type { TestServer } from './startTestServer';
import { createTestDevice } from './testDevice';
import { createFakeKeyValueStore } from '../fakes/fakeKeyValueStore';
import { createFakeNetwork } from '../fakes/fakeNetwork';

export function buildCredentials(): Credentials {
  return { email: `${randomUUID()}@example.com`, password: 'double decker' };
}

export async function createAccount(server: TestServer): Promise<Credentials> {
  const credentials = buildCredentials();
  await server.connect(createTokenStore(createFakeKeyValueStore())).accountApi.signUp(credentials);
  return credentials;
}

/** A launched test device on `server`, with a network that the test controls and no scheduler. */
export async function createSyncDevice(server: TestServer) {
  const secureStore = createFakeKeyValueStore();
  const tokenStore = createTokenStore(secureStore);
  const clients = server.connect(tokenStore);
  const network = createFakeNetwork(clients.syncApi);
  const device = createTestDevice({
    ...clients,
    secureStore,
    tokenStore,
    syncApi: network.syncApi,
  });
  let app = await launchApp(device.services);

  function listRows(): Promise<SyncRows> {
    return app.storage.progressDatabase.read(async (transaction) => ({
      attempts: await selectAttempts(transaction, 'ORDER BY id'),
      marks: await selectMarks(transaction, 'ORDER BY kind, item_id'),
    }));
  }

  function openPractice() {
    const freeBankId = app.storage.content.banks.find((bank) => bank.freeTrial)?.id ?? '';
    return openQuiz({ kind: 'topic', refId: freeBankId }, app.storage, device);
  }

  return {
    ...device,
    network,
    listRows,
    openPractice,
    getApp: () => app,
    syncNow: () => app.sync.syncNow(),
    getTicks: () => app.storage.marks.getMarkedIds('checklistTick'),
    setTick: (itemId: string, isSet = true) =>
      app.storage.marks.setMark('checklistTick', itemId, isSet, device.clock.getNow()),

    async relaunch(): Promise<void> {
      app = await launchApp(device.services);
    },

    /** Returns whether the app would have asked the learner about the device's data. */
    async signIn(credentials: Credentials, { mergesDeviceData = true } = {}): Promise<boolean> {
      const session = await clients.accountApi.signIn(credentials);
      const isAsked = await app.session.isMergeConsentNeeded(session);
      await app.session.startSession(session, { mergesDeviceData: mergesDeviceData || !isAsked });
      return isAsked;
    },

    /** Answers `answerCount` more questions of the free topic, and leaves the attempt running. */
    async answerQuestions(answerCount: number): Promise<void> {
      await (await openPractice()).answerEach(Array<boolean>(answerCount).fill(true));
    },

    /** Returns a key for each stored answer, which is the same on every device. */
    async listAnswerKeys(): Promise<string[]> {
      return (await listRows()).attempts.flatMap(({ id, answers }) =>
        answers
          .filter(isAnswered)
          .map((answer) => `${id}/${answer.questionId}/${answer.answeredAt}`),
      );
    },
  };
}

export type SyncDevice = Awaited<ReturnType<typeof createSyncDevice>>;
