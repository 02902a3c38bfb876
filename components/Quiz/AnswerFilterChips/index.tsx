import { ChipGroup } from '@/components/Form/ChipGroup';
import type { Answer } from '@/domain/attempts/attempt';
import { countAnswers, type AnswerFilter } from '@/domain/attempts/results';

const FILTER_LABELS: Record<AnswerFilter, string> = {
  all: 'All',
  wrong: 'Wrong',
  flagged: 'Flagged',
  unanswered: 'Unanswered',
};

export interface AnswerFilterChipsProps {
  answers: Answer[];
  filters: AnswerFilter[];
  selectedFilter: AnswerFilter;
  onSelect(filter: AnswerFilter): void;
}

export function AnswerFilterChips(props: AnswerFilterChipsProps) {
  const { answers, filters, selectedFilter, onSelect } = props;
  return (
    <ChipGroup
      label="Filter questions"
      options={filters.map((filter) => ({
        value: filter,
        label: `${FILTER_LABELS[filter]} ${countAnswers(answers, filter)}`,
      }))}
      selectedValue={selectedFilter}
      onSelect={onSelect}
      isScrollable={filters.length > 3}
    />
  );
}
