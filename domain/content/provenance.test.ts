import type { TheoryBankEdition } from './catalogue';
import { getModuleProvenance, getProvenanceStatements } from './provenance';

const ACKNOWLEDGEMENT = 'has given permission';

const getAcknowledgedTitles = (edition: TheoryBankEdition) =>
  getProvenanceStatements(edition)
    .filter(({ statement }) => statement.includes(ACKNOWLEDGEMENT))
    .map(({ title }) => title);

test("an original build never shows DVSA's acknowledgement", () => {
  expect(getAcknowledgedTitles('original')).toEqual([]);
  expect(getModuleProvenance(1, 'original')).not.toContain(ACKNOWLEDGEMENT);
});

test('a licensed build acknowledges DVSA for the theory questions only', () => {
  expect(getAcknowledgedTitles('licensed')).toEqual(['Theory questions']);
  expect(getModuleProvenance(2, 'licensed')).not.toContain(ACKNOWLEDGEMENT);
});

test("a licensed Module 1 still says that the clips aren't DVSA's", () => {
  expect(getModuleProvenance(1, 'licensed')).toMatch(/permission.*clips are made with AI/s);
});
