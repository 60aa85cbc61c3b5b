import { expect, test } from 'vitest';
import { listStakingWarnings } from './staking-warnings';

const TODAY = '2027-01-10';
const CLAIM = { tenureId: '612847', kind: 'claim', isLegacy: false, expiresAt: '2027-03-11' };

function buildCondition(overrides) {
  return {
    cellKey: 1,
    heldBy: [],
    restrictions: [],
    isOutsideDesignatedArea: false,
    recentLapse: null,
    ...overrides,
  };
}

function buildLapse(reopeningDate) {
  const reopening = reopeningDate && { date: reopeningDate, localTime: '10:00', isConfirmed: true };
  return { recentLapse: { tenureId: '612847', removedAt: '2027-01-08', reopening } };
}

function listSentences(conditions, borderCellKeys = []) {
  return listStakingWarnings(conditions, borderCellKeys, TODAY).map(
    ({ headline, detail }) => `${headline} ${detail}`,
  );
}

test.each([
  ['1 cell is already held by claim 612847, due 11 Mar 2027.', { heldBy: [CLAIM] }],
  [
    '1 cell is already held by claim 612847, which is past its date but still listed.',
    { heldBy: [{ ...CLAIM, expiresAt: '2027-01-09' }] },
  ],
  [
    '1 cell is already applied for in application 612847.',
    { heldBy: [{ ...CLAIM, kind: 'application' }] },
  ],
  ['1 cell is already held by lease 612847.', { heldBy: [{ ...CLAIM, kind: 'lease' }] }],
  [
    '1 cell is closed in whole or in part by Kettle Lakes (Provincial park).',
    { restrictions: [{ effect: 'closed', name: 'Kettle Lakes', label: 'Provincial park' }] },
  ],
  [
    '1 cell is outside the designated placer areas, where placer claims are not allowed.',
    { isOutsideDesignatedArea: true },
  ],
  ['1 cell is not open until 10 Jan at 10:00, after claim 612847 lapsed.', buildLapse(TODAY)],
  [
    '1 cell is perhaps not reopened since claim 612847 left the registry on 8 Jan 2027.',
    buildLapse(null),
  ],
])('warns: %s', (expected, overrides) => {
  expect(listSentences([buildCondition(overrides)])).toEqual([expected]);
});

test('a cell that has reopened has no warning', () => {
  expect(listSentences([buildCondition(buildLapse('2027-01-09'))])).toEqual([]);
});

test('the cells of one claim share a warning', () => {
  const conditions = [1, 2].map((cellKey) => buildCondition({ cellKey, heldBy: [CLAIM] }));

  expect(listSentences(conditions)).toEqual([
    '2 cells are already held by claim 612847, due 11 Mar 2027.',
  ]);
});

test('a cell near the border has a warning although nothing holds it', () => {
  expect(listSentences([buildCondition()], [1])).toEqual([
    expect.stringContaining('provincial border'),
  ]);
});
