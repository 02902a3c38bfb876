import { useState } from 'react';

import { QueryStatus } from '@/components/Feedback/QueryStatus';
import { ChipGroup } from '@/components/Form/ChipGroup';
import { SegmentedControl } from '@/components/Form/SegmentedControl';
import { Screen } from '@/components/Layout/Screen';
import { SectionHeader } from '@/components/Layout/SectionHeader';
import { TabHeader } from '@/components/Layout/TabHeader';
import { RowGroup } from '@/components/List/RowGroup';
import { RowList } from '@/components/List/RowList';
import { useContent } from '@/context/StorageContext';
import { CASE_MOCK } from '@/domain/attempts/mockRules';
import {
  CASE_SUBJECT_TITLES,
  type CaseMock,
  type CaseSubject,
  type CaseSummary,
} from '@/domain/content/catalogue';
import { useAccessGate } from '@/hooks/data/useAccess';
import { useCaseOverview } from '@/hooks/data/useOverviews';

import { SearchButton } from './SearchButton';
import { CaseMockRow, CaseRow } from '../screens/cases/CaseRows';
import { StudyRow } from '../screens/study/StudyRow';

type SubjectFilter = CaseSubject | 'all';

const SUBJECT_OPTIONS = Object.entries({ all: 'All', ...CASE_SUBJECT_TITLES }).map(
  ([value, label]) => ({ value: value as SubjectFilter, label }),
);

export function CaseStudiesTab() {
  const { cases, caseMocks } = useContent();
  const query = useCaseOverview();
  const gate = useAccessGate();
  const [list, setList] = useState<'practice' | 'mocks'>('practice');
  const [subject, setSubject] = useState<SubjectFilter>('all');

  const overview = query.data;
  const shownCases = cases.filter(
    (caseStudy) => subject === 'all' || caseStudy.subject === subject,
  );
  const doneCount = shownCases.filter(
    ({ id }) => overview?.statusByCaseId.get(id)?.bestAttempt,
  ).length;
  const items: (CaseSummary | CaseMock)[] = list === 'practice' ? shownCases : caseMocks;

  const header = (
    <>
      <TabHeader title="Case Studies" subtitle="Driver CPC part 2" trailing={<SearchButton />} />
      <RowGroup>
        <StudyRow />
      </RowGroup>
      <SegmentedControl
        label="Case study list"
        options={[
          { value: 'practice', label: 'Practice' },
          { value: 'mocks', label: 'Mock tests' },
        ]}
        selectedValue={list}
        onSelect={setList}
      />
      {list === 'practice' ? (
        <>
          <SectionHeader title="Cases" trailing={`${doneCount} of ${shownCases.length} done`} />
          <ChipGroup
            label="Subject"
            options={SUBJECT_OPTIONS}
            selectedValue={subject}
            onSelect={setSubject}
            isScrollable
          />
        </>
      ) : (
        <SectionHeader
          title="Mock tests"
          trailing={`Pass mark ${CASE_MOCK.passMark} of ${CASE_MOCK.questionCount}`}
        />
      )}
    </>
  );

  return (
    <Screen>
      <RowList
        header={header}
        items={overview ? items : []}
        emptyState={<QueryStatus query={query} />}
        getKey={(item) => ('id' in item ? item.id : String(item.mockNo))}
        renderRow={(item) =>
          'id' in item ? (
            <CaseRow caseStudy={item} status={overview?.statusByCaseId.get(item.id)} gate={gate} />
          ) : (
            <CaseMockRow
              mock={item}
              status={overview?.statusByMockNo.get(String(item.mockNo))}
              gate={gate}
            />
          )
        }
      />
    </Screen>
  );
}
