import type { ScreenProps } from '@/app/navigation/stack';
import { DestinationDisplay } from '@/components/Brand/DestinationDisplay';
import { QueryStatus } from '@/components/Feedback/QueryStatus';
import type { IconName } from '@/components/Icon';
import { Screen } from '@/components/Layout/Screen';
import { ScreenBody } from '@/components/Layout/ScreenBody';
import { ScreenHeader } from '@/components/Layout/ScreenHeader';
import { SectionHeader } from '@/components/Layout/SectionHeader';
import { ListRow } from '@/components/List/ListRow';
import { RowGroup } from '@/components/List/RowGroup';
import { useContentQuery } from '@/hooks/data/useContentQuery';
import { useChecklistProgress } from '@/hooks/study/useChecklistProgress';

const GUIDE_ICONS: Record<string, IconName> = {
  'provisional-licence': 'file-text',
  'booking-theory-tests': 'calendar',
  'what-each-part-involves': 'layers',
  'test-day': 'sun',
  'tachograph-card': 'credit-card',
  'staying-qualified': 'award',
  'northern-ireland': 'map-pin',
};

export function UsefulInformationScreen({ navigation }: ScreenProps<'UsefulInformation'>) {
  const checklistQuery = useChecklistProgress();
  const guidesQuery = useContentQuery(['guides'], (content) => content.getGuides());
  const checklist = checklistQuery.data;
  const guides = guidesQuery.data;

  return (
    <Screen>
      <ScreenHeader title="Useful information" />
      <ScreenBody>
        {checklist && guides ? (
          <>
            <DestinationDisplay
              label={`${checklist.doneCount} of ${checklist.stops.length} steps done`}
              title="Licence checklist"
              detail={checklist.nextItem ? `Next: ${checklist.nextItem.title}` : undefined}
              onPress={() => navigation.navigate('Checklist')}
            />
            <SectionHeader title="Guides" />
            <RowGroup>
              {guides.map(({ id, title, summary }) => (
                <ListRow
                  key={id}
                  icon={GUIDE_ICONS[id] ?? 'file-text'}
                  title={title}
                  subtitle={summary}
                  onPress={() => navigation.navigate('Guide', { guideId: id })}
                />
              ))}
            </RowGroup>
          </>
        ) : (
          <QueryStatus query={checklist ? guidesQuery : checklistQuery} />
        )}
        <RowGroup>
          <ListRow
            icon="mail"
            title="Contact"
            subtitle="Ask a question or tell us what's wrong"
            onPress={() => navigation.navigate('Contact')}
          />
        </RowGroup>
      </ScreenBody>
    </Screen>
  );
}
