import { defineCategories, defineCategory, listGroups, type WorkRules } from '../work-rules';
import {
  buildCategoryTable,
  buildCertification,
  buildEntryTable,
  buildHolderFields,
  buildTitleFields,
  buildWorkerTable,
  formatAmount,
} from '../worksheets/common-blocks';
import type { Block, WorksheetInput } from '../worksheets/worksheet';

const SUPPORTING_GROUP = 'Supporting costs';
const OTHER_COSTS = defineCategory(SUPPORTING_GROUP, ['other', 'Other costs']);

/** The blank values are chosen or issued in Mineral Titles Online. */
function buildStatementFields({ totals }: WorksheetInput): Block {
  const workTypes = listGroups(totals.categoryTotals.map(({ category }) => category)).filter(
    (group) => group !== SUPPORTING_GROUP,
  );
  return {
    kind: 'fields',
    heading: 'Statement',
    fields: [
      { label: 'Work type', value: workTypes.join(', ') },
      { label: 'Total value of work', value: formatAmount(totals.creditedCents) },
      { label: 'Mines Act permit number', value: '' },
      { label: 'New good-to date', value: '' },
      { label: 'Applied work value', value: '' },
      { label: 'Event number', value: '' },
    ],
  };
}

export const britishColumbiaWorkRules: WorkRules = {
  titleLabel: 'Claim',
  clientNumberLabel: 'MTO client number',
  categories: [
    ...defineCategories('Technical work', [
      ['prospecting', 'Prospecting', 'days'],
      ['mapping', 'Geological survey', 'days', 'ha'],
      ['geophysics', 'Geophysical survey', 'km'],
      ['geochemistry', 'Geochemical survey', 'samples'],
      ['drilling', 'Drilling', 'm', 'holes'],
      ['assays', 'Sample analysis', 'samples'],
      ['baseline-study', 'Environmental baseline study', 'days'],
      ['archaeology', 'Archaeological impact assessment', 'days'],
      ['preparatory-survey', 'Preparatory survey', 'km'],
    ]),
    ...defineCategories('Physical work', [
      ['trenching', 'Trenches, open cuts and pits', 'm³', 'm'],
      ['underground', 'Adits and shafts', 'm'],
      ['placer-testing', 'Placer panning, digging and washing', 'm³', 'days'],
      ['line-cutting', 'Line cutting and grids', 'km'],
      ['control-survey', 'Control or GPS survey', 'km', 'days'],
      ['reclamation', 'Reclamation', 'm²', 'days'],
    ]),
    ...defineCategories(SUPPORTING_GROUP, [
      ['labour', 'Labour', 'days'],
      ['equipment', 'Equipment', 'days'],
      ['food-and-lodging', 'Food and lodging', 'days'],
      ['transport', 'Transport', 'km'],
      ['report', 'Report preparation', 'days'],
    ]),
    OTHER_COSTS,
  ],
  otherCategory: OTHER_COSTS,
  overheadCapPercent: 0,
  worksheets: [
    {
      id: 'statement-of-work',
      name: 'Statement of Work',
      title: 'Worksheet for a Statement of Work',
      subtitle: 'Summary of physical and technical work',
      includesReceipts: false,
      buildBlocks: (input) => [
        buildTitleFields(input),
        buildHolderFields(input),
        buildStatementFields(input),
        buildCategoryTable(input),
        buildEntryTable(input),
        buildWorkerTable(input),
        buildCertification('The work listed here was done on this claim, at the costs stated.'),
      ],
    },
  ],
};
