import { QueryObserver } from '@tanstack/react-query';

import { createTestDevice } from '@/dev/testing/testDevice';
import { launchApp } from '@/services/launch';

import { createQueryClient, PROGRESS_KEY } from './queryClient';

test("a write during a query's first load makes it load again", async () => {
  const launchState = await launchApp(createTestDevice().services);
  const { marks } = launchState.storage;
  const queryClient = createQueryClient(launchState);
  const queryFn = jest
    .fn(() => marks.getMarkedIds('bookmark'))
    .mockImplementationOnce(async () => {
      const outdatedIds = await marks.getMarkedIds('bookmark');
      await marks.setMark('bookmark', 'doors-001', true, 0);
      return outdatedIds;
    });

  const observer = new QueryObserver(queryClient, { queryKey: [PROGRESS_KEY, 'marks'], queryFn });
  const markedIds = await new Promise((resolve) => {
    observer.subscribe(({ data }) => data && resolve(data));
  });
  observer.destroy();
  queryClient.clear();

  expect(markedIds).toEqual(new Set(['doors-001']));
});
