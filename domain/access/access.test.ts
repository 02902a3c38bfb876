import { buildBank, buildContent } from '@/dev/testing/builders';
import { buildClip } from '@/dev/testing/hazardBuilders';

import { getMissingModule, type AccessState, type AccessTarget, type ModuleId } from './access';

const items = [
  { id: 'free', freeTrial: true },
  { id: 'paid', freeTrial: false },
];
const content = buildContent({
  banks: items.map(buildBank),
  cases: items.map((item) => ({
    ...item,
    title: 'Doors',
    subject: 'passengers',
    questionCount: 6,
  })),
  clips: items.map(buildClip),
});
const buildAccess = (overrides: Partial<AccessState> = {}): AccessState => ({
  ownedModules: [],
  theoryMockStarts: 0,
  ...overrides,
});

const PAID_TARGETS: [AccessTarget, ModuleId][] = [
  [{ kind: 'topic', refId: 'paid' }, 1],
  [{ kind: 'hazard', refId: 'paid' }, 1],
  [{ kind: 'hazardMock' }, 1],
  [{ kind: 'caseStudy', refId: 'paid' }, 2],
  [{ kind: 'caseMock' }, 2],
];

test.each(['topic', 'caseStudy', 'hazard'] as const)('the free %s is open in the trial', (kind) => {
  expect(getMissingModule({ kind, refId: 'free' }, buildAccess(), content)).toBeNull();
});

test.each(PAID_TARGETS)('%j opens with module %i', (target, moduleId) => {
  expect(getMissingModule(target, buildAccess({ ownedModules: [moduleId] }), content)).toBeNull();
});

test.each(PAID_TARGETS)('%j stays locked with the module other than %i', (target, moduleId) => {
  const access = buildAccess({ ownedModules: [moduleId === 1 ? 2 : 1] });
  expect(getMissingModule(target, access, content)).toBe(moduleId);
});

test.each([
  [2, null],
  [3, 1],
])('after %i mock starts the missing module is %s', (theoryMockStarts, expected) => {
  const access = buildAccess({ theoryMockStarts });
  expect(getMissingModule({ kind: 'theoryMock' }, access, content)).toBe(expected);
});
