import { getNovaScotiaCellLabel } from '../grids/nova-scotia-grid';
import { toCell, type CellKey } from '../grids/staking-grid';
import { ROCK_CLASSES } from '../layers/legend-classes';
import type { ProspectingRules } from './prospecting-rules';

const CLAIM_LETTER_ROWS = ['ABCD', 'EFGH', 'JKLM', 'NOPQ'];

/** Returns one line a tract, such as `11E/02A Tract 59 Claims JK NO`. */
function formatTracts(cellKeys: CellKey[]): string[] {
  const labels = cellKeys
    .map((cellKey) => getNovaScotiaCellLabel(toCell(cellKey)))
    .sort((a, b) => (a.map === b.map ? a.tract - b.tract : a.map < b.map ? -1 : 1));
  const lettersByTract = new Map<string, string[]>();
  for (const { map, tract, claimLetter } of labels) {
    const tractName = `${map} Tract ${tract}`;
    lettersByTract.set(tractName, [...(lettersByTract.get(tractName) ?? []), claimLetter]);
  }
  return [...lettersByTract].map(([tractName, letters]) => {
    const rows = CLAIM_LETTER_ROWS.map((row) =>
      [...row].filter((letter) => letters.includes(letter)).join(''),
    );
    return `${tractName} ${letters.length === 1 ? 'Claim' : 'Claims'} ${rows.filter(Boolean).join(' ')}`;
  });
}

export const novaScotiaRules: ProspectingRules = {
  rockFavourability: {
    [ROCK_CLASSES.goldenville.category]: 1,
    [ROCK_CLASSES.halifax.category]: 0.5,
    [ROCK_CLASSES.volcanic.category]: 0.5,
  },
  localSurveyLayerIds: ['historic-shafts', 'historic-faults'],
  maxGroupCellCount: 80,
  titleNoun: 'licence',
  formatCells: formatTracts,
  stakingProcess:
    'Select the same claims on the NovaROC map and pay the fee. The exploration licence runs for two years and can be renewed.',
  isDiscretionary: false,
  prerequisites: [
    { title: 'A NovaROC account', description: 'Exploration licences are applied for online.' },
  ],
  firstTermYears: 2,
};
