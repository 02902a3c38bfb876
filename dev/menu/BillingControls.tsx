import { ChipGroup } from '@/components/Form/ChipGroup';
import { useState } from 'react';

import type { FakeBilling, FakeBillingOutcome } from '../fakes/fakeBilling';

const OUTCOMES = ['paid', 'failed', 'cancelled', 'pending', 'offline', 'unavailable'] as const;

export function BillingControls({ fakeBilling }: { fakeBilling: FakeBilling }) {
  const [outcome, setOutcome] = useState(fakeBilling.getOutcome);

  function selectOutcome(nextOutcome: FakeBillingOutcome) {
    fakeBilling.setOutcome(nextOutcome);
    setOutcome(nextOutcome);
  }

  return (
    <ChipGroup
      label="Purchase outcome"
      options={OUTCOMES.map((value) => ({ value, label: value }))}
      selectedValue={outcome}
      onSelect={selectOutcome}
    />
  );
}
