import { useState } from 'react';

import type { ScreenProps } from '@/app/navigation/stack';
import { DestinationDisplay } from '@/components/Brand/DestinationDisplay';
import { RouteLine } from '@/components/Brand/RouteLine';
import { Screen } from '@/components/Layout/Screen';
import { ScreenBody } from '@/components/Layout/ScreenBody';
import { ScreenHeader } from '@/components/Layout/ScreenHeader';
import { ChecklistStop } from '@/components/Study/ChecklistStop';
import { useMarks } from '@/hooks/data/useMarks';
import { useChecklistProgress } from '@/hooks/study/useChecklistProgress';
import { useHaptics } from '@/hooks/useHaptics';
import { useOpenExternalLink } from '@/hooks/useOpenExternalLink';

import { PendingScreen } from '../errors/PendingScreen';

export function ChecklistScreen({ navigation }: ScreenProps<'Checklist'>) {
  const query = useChecklistProgress();
  const { setMark } = useMarks('checklistTick');
  const openLink = useOpenExternalLink();
  const playHaptic = useHaptics();
  // A step with no entry is expanded only while it is the next one.
  const [expansionByStepId, setExpansionByStepId] = useState<Record<string, boolean>>({});
  if (!query.data) return <PendingScreen query={query} />;

  const { stops, doneCount, nextItem } = query.data;

  function setTick(stepId: string, isDone: boolean) {
    playHaptic('selection');
    setMark(stepId, isDone);
    setExpansionByStepId({});
  }

  return (
    <Screen>
      <ScreenHeader title="Licence checklist" />
      <ScreenBody>
        <DestinationDisplay
          label={`${nextItem ? 'Next stop' : 'End of the line'} · ${doneCount} of ${stops.length} done`}
          title={nextItem?.shortTitle ?? 'You made it'}
        />
        <RouteLine
          stops={stops}
          getCheckbox={(step, state) => ({
            label: step.title,
            onToggle: () => setTick(step.id, state !== 'done'),
          })}
          renderStop={(step, state) => (
            <ChecklistStop
              step={step}
              isDone={state === 'done'}
              isExpanded={expansionByStepId[step.id] ?? state === 'next'}
              onSetExpanded={(isExpanded) =>
                setExpansionByStepId({ ...expansionByStepId, [step.id]: isExpanded })
              }
              onSetDone={(isDone) => setTick(step.id, isDone)}
              onOpenLink={openLink}
              onOpenGuide={(guideId) => navigation.navigate('Guide', { guideId })}
            />
          )}
        />
      </ScreenBody>
    </Screen>
  );
}
