import { TextButton } from '@/components/Buttons/TextButton';
import { CheckboxRow } from '@/components/Form/CheckboxRow';
import { SectionHeader } from '@/components/Layout/SectionHeader';
import { ListRow } from '@/components/List/ListRow';
import { RowGroup } from '@/components/List/RowGroup';
import { useOpenPurchaseSheet } from '@/context/PurchaseSheetContext';
import type { PracticeGroup, QuestionFilter } from '@/domain/practice/customPractice';
import { useAccess } from '@/hooks/data/useAccess';

const UNLOCK_OFFERS = [
  { moduleId: 1, title: 'Add every theory topic', icon: 'list' },
  { moduleId: 2, title: 'Add every case study', icon: 'clipboard' },
] as const;

export interface GroupPickerProps {
  groups: PracticeGroup[];
  filter: QuestionFilter;
  excludedIds: string[];
  onChange(excludedIds: string[]): void;
}

export function GroupPicker({ groups, filter, excludedIds, onChange }: GroupPickerProps) {
  const { ownedModules } = useAccess();
  const openPurchaseSheet = useOpenPurchaseSheet();
  const offers = UNLOCK_OFFERS.filter(({ moduleId }) => !ownedModules.includes(moduleId));
  const isAllSelected = excludedIds.length === 0;

  return (
    <>
      <SectionHeader
        title="Topics"
        trailing={
          <TextButton
            label={isAllSelected ? 'Clear all' : 'Select all'}
            onPress={() => onChange(isAllSelected ? groups.map(({ id }) => id) : [])}
          />
        }
      />
      <RowGroup>
        {groups.map(({ id, title, questionsByFilter }) => (
          <CheckboxRow
            key={id}
            label={title}
            detail={String(questionsByFilter[filter].length)}
            isChecked={!excludedIds.includes(id)}
            onChange={(isChecked) =>
              onChange(
                isChecked ? excludedIds.filter((other) => other !== id) : [...excludedIds, id],
              )
            }
          />
        ))}
      </RowGroup>
      {offers.length > 0 && (
        <RowGroup>
          {offers.map(({ moduleId, title, icon }) => (
            <ListRow
              key={moduleId}
              icon={icon}
              title={title}
              subtitle={`Unlock Module ${moduleId}`}
              isLocked
              onPress={() => openPurchaseSheet(moduleId)}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
