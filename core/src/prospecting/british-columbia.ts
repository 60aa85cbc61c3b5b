import { britishColumbiaGrid } from '../grids/british-columbia-grid';
import { ROCK_CLASSES } from '../layers/legend-classes';
import { formatCellIdList } from './format-cell-id-list';
import type { ProspectingRules } from './prospecting-rules';

export const britishColumbiaRules: ProspectingRules = {
  rockFavourability: {
    [ROCK_CLASSES.volcanic.category]: 1,
    [ROCK_CLASSES.volcanicSedimentary.category]: 1,
    [ROCK_CLASSES.intrusive.category]: 0.5,
    [ROCK_CLASSES.ultramafic.category]: 0.5,
    [ROCK_CLASSES.metamorphic.category]: 0.5,
  },
  localSurveyLayerIds: [],
  maxGroupCellCount: 100,
  titleNoun: 'application',
  formatCells: (cellKeys) => [formatCellIdList(britishColumbiaGrid, cellKeys)],
  stakingProcess:
    'You apply for the cells in Mineral Titles Online. The Province consults First Nations, then registers the claim or denies it. It aims to decide in 90 to 120 days.',
  isDiscretionary: true,
  prerequisites: [
    { title: 'A Free Miner Certificate', description: 'Every applicant must hold one.' },
    { title: 'A BCeID account', description: 'It signs you in to Mineral Titles Online.' },
  ],
  firstTermYears: 1,
  workScheduleStartDate: '2012-07-01',
};
