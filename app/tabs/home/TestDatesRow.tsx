import { useNavigation } from '@react-navigation/native';

import { ListRow } from '@/components/List/ListRow';
import { RowGroup } from '@/components/List/RowGroup';
import type { TestDays } from '@/domain/plan/testDates';

/** Shown while no test is ahead, so any date in `testDays` has passed. */
export function TestDatesRow({ testDays }: { testDays: TestDays }) {
  const navigation = useNavigation();
  const hasPastTest = Object.values(testDays).some((day) => day !== null);
  return (
    <RowGroup>
      <ListRow
        icon="calendar"
        title={hasPastTest ? 'Booked another test?' : 'Booked your test?'}
        subtitle="Add the date for a daily plan"
        onPress={() => navigation.navigate('TestDates')}
      />
    </RowGroup>
  );
}
