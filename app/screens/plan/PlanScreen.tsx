import type { ScreenProps } from '@/app/navigation/stack';
import { ActionButton } from '@/components/Buttons/ActionButton';
import { IconButton } from '@/components/Buttons/IconButton';
import { EmptyState } from '@/components/Feedback/EmptyState';
import { Screen } from '@/components/Layout/Screen';
import { ScreenBody } from '@/components/Layout/ScreenBody';
import { ScreenHeader } from '@/components/Layout/ScreenHeader';
import { useRevisionDay } from '@/hooks/plan/useRevisionDay';

import { PlanDetails } from './PlanDetails';
import { PendingScreen } from '../errors/PendingScreen';

export function PlanScreen({ navigation }: ScreenProps<'Plan'>) {
  const { query, revisionDay, today, testDays } = useRevisionDay();
  if (!revisionDay) return <PendingScreen query={query} />;

  const openTestDates = () => navigation.navigate('TestDates');
  return (
    <Screen>
      <ScreenHeader
        title="Today's plan"
        trailing={
          <IconButton icon="sliders" label="Change dates and time" onPress={openTestDates} />
        }
      />
      <ScreenBody>
        {revisionDay.plan ? (
          <PlanDetails
            plan={revisionDay.plan}
            today={today}
            testDays={testDays}
            onEdit={openTestDates}
          />
        ) : (
          <EmptyState
            title="No test coming up"
            message="Add a test date and we'll plan each day's revision up to it."
          >
            <ActionButton label="Add a test date" onPress={openTestDates} />
          </EmptyState>
        )}
      </ScreenBody>
    </Screen>
  );
}
