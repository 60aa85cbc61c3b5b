import { listPriceActions, summarizeGround } from './describe-lapses';

const UNHELD = { cellKey: 1, heldBy: [], restrictions: [], isOutsideDesignatedArea: false };
const RESTAKED = { ...UNHELD, cellKey: 2, heldBy: [{ tenureId: '9' }] };
const RESTRICTED = { ...UNHELD, cellKey: 3, restrictions: [{ effect: 'closed' }] };

function buildGround(cells, missingLayerNames = []) {
  const reopening = { date: '2027-01-12', localTime: '10:00', isConfirmed: true };
  return { lapses: [{ tenureRight: 'mineral', reopening, cells }], missingLayerNames };
}

test.each([
  ['reopens 12 Jan at 10:00', buildGround([UNHELD])],
  ['1 restricted', buildGround([UNHELD, RESTRICTED])],
  ['1 staked again', buildGround([UNHELD, RESTAKED])],
  ['staked again', buildGround([RESTAKED])],
  ['restrictions not checked', buildGround([UNHELD], ['Protected areas'])],
])('summarizes the ground as "%s"', (expected, ground) => {
  expect(summarizeGround(ground, '2027-01-10')).toBe(expected);
});

test('prices only the cells that have not been staked again', () => {
  expect(listPriceActions(buildGround([UNHELD, RESTAKED]))).toEqual([
    { label: 'Price these cells', params: { cellKeys: [1], tenureRight: 'mineral' } },
  ]);
});

test('says so when there are more cells than the calculator takes', () => {
  const [action] = listPriceActions(buildGround(Array(101).fill(UNHELD)));

  expect([action.label, action.params.cellKeys.length]).toEqual(['Price the first 100 cells', 100]);
});
