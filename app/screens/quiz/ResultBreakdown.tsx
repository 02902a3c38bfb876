import { SectionHeader } from '@/components/Layout/SectionHeader';
import { ListRow } from '@/components/List/ListRow';
import { RowGroup } from '@/components/List/RowGroup';
import { CASE_SUBJECT_ICONS, getBankIcon } from '@/components/Quiz/topicIcons';
import { useContent } from '@/context/StorageContext';
import type { Answer } from '@/domain/attempts/attempt';
import { getGroupScores } from '@/domain/attempts/results';
import { getGroupTitle } from '@/domain/content/contentIndex';

/** The score for each topic or case. Nothing is drawn where there is only one. */
export function ResultBreakdown({ answers }: { answers: Answer[] }) {
  const content = useContent();
  const groups = getGroupScores(answers);
  if (groups.length < 2) return null;

  return (
    <>
      <SectionHeader title={groups.every(({ caseId }) => caseId) ? 'By case' : 'By topic'} />
      <RowGroup>
        {groups.map((group) => {
          const subject = content.casesById.get(group.caseId ?? '')?.subject;
          return (
            <ListRow
              key={group.bankId ?? group.caseId}
              icon={subject ? CASE_SUBJECT_ICONS[subject] : getBankIcon(group.bankId ?? '')}
              title={getGroupTitle(content, group) ?? 'No longer in the app'}
              subtitle={`${group.correctCount} of ${group.questionCount}`}
              percentage={group.percentage}
            />
          );
        })}
      </RowGroup>
    </>
  );
}
