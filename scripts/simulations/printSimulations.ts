import { createTestDevice } from '@/dev/testing/testDevice';

import { ABILITIES, HISTORY_KINDS, simulateEstimate } from './estimateSimulation';
import { simulatePlan } from './planSimulation';

const PLAN_SCENARIOS = [
  { dailyMinutes: 45, missedDayIndexes: [] },
  { dailyMinutes: 90, missedDayIndexes: [] },
  { dailyMinutes: 120, missedDayIndexes: [3, 4, 12] },
];

async function printSimulations(): Promise<void> {
  const { content } = await createTestDevice().launch();
  console.table(
    HISTORY_KINDS.flatMap((historyKind) =>
      ABILITIES.map((ability) => ({
        historyKind,
        ability,
        ...simulateEstimate(content, ability, historyKind),
      })),
    ),
  );

  for (const scenario of PLAN_SCENARIOS) {
    console.log({
      ...scenario,
      ...(await simulatePlan(scenario.dailyMinutes, scenario.missedDayIndexes)),
    });
  }
}

void printSimulations();
