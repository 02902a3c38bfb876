import { createTestDevice } from '@/dev/testing/testDevice';
import { unlockModules } from '@/dev/unlockModules';
import type { ModuleId } from '@/domain/access/access';
import { getSearchTerms } from '@/domain/search/searchTerms';

import { loadSearchResults } from './loadSearchResults';

async function setUpSearch(ownedModules: ModuleId[] = []) {
  const storage = await createTestDevice().launch();
  await unlockModules(storage, ownedModules);
  const search = (query: string) => loadSearchResults(storage, getSearchTerms(query));
  const searchIds = async (query: string) => (await search(query)).map(({ id }) => id);
  return { content: storage.content, search, searchIds };
}

it('finds questions, cases, topics and guides', async () => {
  const { search } = await setUpSearch([1, 2]);
  const kinds = new Set((await search('tachograph')).map(({ kind }) => kind));
  expect(kinds).toEqual(new Set(['studyTopic', 'guide', 'case', 'question']));
});

it('puts the topic with the word in its title first', async () => {
  const { searchIds } = await setUpSearch([1, 2]);
  expect((await searchIds('tachograph'))[0]).toBe('tachographs');
});

it('puts a topic about the word before the questions that use it', async () => {
  const { searchIds } = await setUpSearch([1, 2]);
  expect((await searchIds('wheelchair'))[0]).toBe('accessibility');
});

it('finds only the free bank and the free case before a purchase', async () => {
  const { content, search } = await setUpSearch();
  const groupIds = (await search('e'))
    .filter(({ kind }) => kind === 'question' || kind === 'case')
    .map(({ id }) => {
      const question = content.questionsById.get(id);
      return question?.bankId ?? question?.caseId ?? id;
    });
  const freeGroups = [...content.banks, ...content.cases].filter(({ freeTrial }) => freeTrial);
  expect(new Set(groupIds)).toEqual(new Set(freeGroups.map(({ id }) => id)));
});

it('keeps the cases locked when only Module 1 is owned', async () => {
  const { search } = await setUpSearch([1]);
  expect((await search('e')).filter(({ kind }) => kind === 'case')).toHaveLength(1);
});

it('requires every word, in any order', async () => {
  const { searchIds } = await setUpSearch([1, 2]);
  const rampIds = new Set(await searchIds('ramp'));
  const expectedIds = (await searchIds('kerb')).filter((id) => rampIds.has(id));
  expect(expectedIds.length).toBeGreaterThan(0);
  expect(new Set(await searchIds('ramp kerb'))).toEqual(new Set(expectedIds));
});

it('ignores letter case and apostrophes', async () => {
  const { searchIds } = await setUpSearch([1, 2]);
  const expectedIds = await searchIds('drivers hours');
  expect(expectedIds.length).toBeGreaterThan(0);
  expect(await searchIds('DRIVERS’ Hours')).toEqual(expectedIds);
});

it.each(['b_s', 'b%s', "' OR 1=1 --zz", '\\'])('treats %s as plain text', async (query) => {
  const { search } = await setUpSearch([1, 2]);
  expect(await search(query)).toEqual([]);
});

it('finds nothing for a blank query', async () => {
  const { search } = await setUpSearch();
  expect(await search('  ')).toEqual([]);
});
