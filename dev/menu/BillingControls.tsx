import { ChipGroup } from '@/components/Form/ChipGroup';
import { SegmentedControl } from '@/components/Form/SegmentedControl';
import { useState } from 'react';

import type { FakeBillingOutcome } from '../fakes/fakeBilling';
import type { BillingSource, SelectableBilling } from '../fakes/selectableBilling';

const SOURCE_OPTIONS: { value: BillingSource; label: string }[] = [
  { value: 'server', label: 'Server' },
  { value: 'inMemory', label: 'In memory' },
];

const OUTCOMES: FakeBillingOutcome[] = [
  'paid',
  'failed',
  'cancelled',
  'pending',
  'offline',
  'unavailable',
  'noBrowser',
  'storageFailed',
];

export function BillingControls({ billing }: { billing: SelectableBilling }) {
  const [source, setSource] = useState(billing.getSource);
  const [outcome, setOutcome] = useState(billing.fakeBilling.getOutcome);

  function selectSource(nextSource: BillingSource) {
    billing.setSource(nextSource);
    setSource(nextSource);
  }

  function selectOutcome(nextOutcome: FakeBillingOutcome) {
    billing.fakeBilling.setOutcome(nextOutcome);
    setOutcome(nextOutcome);
  }

  return (
    <>
      <SegmentedControl
        label="Billing source"
        options={SOURCE_OPTIONS}
        selectedValue={source}
        onSelect={selectSource}
      />
      {source === 'inMemory' && (
        <ChipGroup
          label="Purchase outcome"
          options={OUTCOMES.map((value) => ({ value, label: value }))}
          selectedValue={outcome}
          onSelect={selectOutcome}
        />
      )}
    </>
  );
}
