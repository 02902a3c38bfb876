import { useState } from 'react';

import { SegmentedControl } from '@/components/Form/SegmentedControl';
import { Screen } from '@/components/Layout/Screen';
import { ScreenBody } from '@/components/Layout/ScreenBody';
import { ScreenHeader } from '@/components/Layout/ScreenHeader';
import type { TestId } from '@/domain/plan/testDates';

import { CaseProgress } from './CaseProgress';
import { HazardProgress } from './HazardProgress';
import { TheoryProgress } from './TheoryProgress';

const TEST_OPTIONS: { value: TestId; label: string }[] = [
  { value: 'theory', label: 'Theory' },
  { value: 'hazard', label: 'Hazard' },
  { value: 'caseStudies', label: 'Case studies' },
];

export function ProgressScreen() {
  const [testId, setTestId] = useState<TestId>('theory');
  return (
    <Screen>
      <ScreenHeader title="Progress" />
      <ScreenBody>
        <SegmentedControl
          label="Test"
          options={TEST_OPTIONS}
          selectedValue={testId}
          onSelect={setTestId}
        />
        {testId === 'theory' && <TheoryProgress />}
        {testId === 'hazard' && <HazardProgress />}
        {testId === 'caseStudies' && <CaseProgress />}
      </ScreenBody>
    </Screen>
  );
}
