import { ontarioGrid } from '../grids/ontario-grid';
import { ROCK_CLASSES } from '../layers/legend-classes';
import { formatCellIdList } from './format-cell-id-list';
import type { ProspectingRules } from './prospecting-rules';

export const ontarioRules: ProspectingRules = {
  rockFavourability: {
    [ROCK_CLASSES.maficVolcanic.category]: 1,
    [ROCK_CLASSES.felsicVolcanic.category]: 1,
    [ROCK_CLASSES.ultramafic.category]: 1,
    [ROCK_CLASSES.metasedimentary.category]: 0.5,
    [ROCK_CLASSES.maficIntrusive.category]: 0.5,
  },
  localSurveyLayerIds: [],
  maxGroupCellCount: 25,
  titleNoun: 'claim',
  formatCells: (cellKeys) => [formatCellIdList(ontarioGrid, cellKeys)],
  stakingProcess:
    'Select the same cells in MLAS and pay the fee. The first assessment work is due two years after you register.',
  isDiscretionary: false,
  prerequisites: [
    { title: 'An MLAS account', description: 'Claims are registered online.' },
    { title: 'A prospector’s licence', description: 'Issued through MLAS, for five years.' },
  ],
  firstTermYears: 2,
  hasReducedWork: ({ typeLabel }) => /boundary/i.test(typeLabel),
};
