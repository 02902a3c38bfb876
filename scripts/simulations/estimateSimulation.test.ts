import { createTestDevice } from '@/dev/testing/testDevice';

import { ABILITIES, HISTORY_KINDS, simulateEstimate } from './estimateSimulation';

describe.each(HISTORY_KINDS)('with %s histories', (historyKind) => {
  test.each(ABILITIES)(
    'the range holds 75 to 90%% of next mock scores at ability %d',
    async (ability) => {
      const { content } = await createTestDevice().launch();

      const { containedPercentage } = simulateEstimate(content, ability, historyKind);

      expect(containedPercentage).toBeGreaterThanOrEqual(75);
      expect(containedPercentage).toBeLessThanOrEqual(90);
    },
  );
});
