import { useState } from 'react';
import { Keyboard } from 'react-native';

import { AppText } from '@/components/AppText';
import { EmptyState } from '@/components/Feedback/EmptyState';
import { ChipGroup } from '@/components/Form/ChipGroup';
import { SearchField } from '@/components/Form/SearchField';
import { PinnedBar } from '@/components/Layout/PinnedBar';
import { Screen } from '@/components/Layout/Screen';
import { ScreenHeader } from '@/components/Layout/ScreenHeader';
import { Sheet } from '@/components/Sheets/Sheet';
import { SignGrid } from '@/components/Study/SignGrid';
import { SignPicture } from '@/components/Study/SignPicture';
import type { RoadSign, SignCategory } from '@/domain/content/roadSign';
import { getSearchTerms } from '@/domain/search/searchTerms';
import { getSignSections } from '@/domain/signs/signSections';
import { useContentQuery } from '@/hooks/data/useContentQuery';

import { PendingScreen } from '../errors/PendingScreen';

export function RoadSignsScreen() {
  const query = useContentQuery(['roadSigns'], (content) => content.getRoadSigns());
  const [searchQuery, setSearchQuery] = useState('');
  const [category, setCategory] = useState<SignCategory | 'all'>('all');
  const [selectedSign, setSelectedSign] = useState<RoadSign | null>(null);
  if (!query.data) return <PendingScreen query={query} />;

  const sections = getSignSections(query.data, getSearchTerms(searchQuery));
  const categoryOptions = sections.map((section) => ({
    value: section.category,
    label: section.title,
  }));

  function changeSearchQuery(nextQuery: string) {
    setSearchQuery(nextQuery);
    setCategory('all');
  }

  function selectSign(sign: RoadSign) {
    Keyboard.dismiss();
    setSelectedSign(sign);
  }

  return (
    <Screen>
      <ScreenHeader title="Road signs" />
      <PinnedBar>
        <SearchField label="Search signs" value={searchQuery} onChange={changeSearchQuery} />
        {sections.length > 0 && (
          <ChipGroup<SignCategory | 'all'>
            // A new search selects All, which must scroll back into view.
            key={searchQuery}
            label="Category"
            options={[{ value: 'all', label: 'All' }, ...categoryOptions]}
            selectedValue={category}
            onSelect={setCategory}
            isScrollable
          />
        )}
      </PinnedBar>
      <SignGrid
        // A new selection starts at the top.
        key={`${category}:${searchQuery}`}
        sections={sections.filter((section) => category === 'all' || section.category === category)}
        onSelect={selectSign}
        emptyState={
          <EmptyState
            icon="search"
            title="No signs found"
            message="Check the spelling, or try one word, such as bridge or lane."
          />
        }
      />
      {selectedSign && (
        <Sheet title={selectedSign.name} onClose={() => setSelectedSign(null)}>
          <SignPicture imageAsset={selectedSign.imageAsset} height={240} />
          <AppText>{selectedSign.meaning}</AppText>
        </Sheet>
      )}
    </Screen>
  );
}
