import { defineCategories, defineCategory, type WorkRules } from '../work-rules';
import {
  buildCategoryTable,
  buildCertification,
  buildEntryTable,
  buildHolderFields,
  buildTitleFields,
  buildWorkerTable,
} from '../worksheets/common-blocks';

const OTHER_COSTS = defineCategory('Associated costs', ['other', 'Other costs']);

export const ontarioWorkRules: WorkRules = {
  titleLabel: 'Claim',
  clientNumberLabel: 'MLAS client number',
  categories: [
    ...defineCategories('Work', [
      ['prospecting', 'Grass roots prospecting', 'days'],
      ['stripping', 'Overburden stripping', 'm²', 'm³'],
      ['trenching', 'Bedrock trenching', 'm³', 'm'],
      ['pitting', 'Bedrock pitting', 'm³'],
      ['sampling', 'Sampling', 'samples'],
      ['mapping', 'Geological survey', 'days', 'km'],
      ['geochemistry', 'Geochemical work', 'samples'],
      ['line-cutting', 'Line cutting', 'km'],
      ['ground-geophysics', 'Ground geophysics', 'km'],
      ['airborne-geophysics', 'Airborne geophysics', 'km'],
      ['remote-sensing', 'Remote sensing'],
      ['data-modelling', 'Data modelling', 'days'],
      ['drilling', 'Exploratory drilling', 'm', 'holes'],
      ['baseline-study', 'Environmental baseline study', 'days'],
      ['rehabilitation', 'Rehabilitation', 'days'],
    ]),
    ...defineCategories('Associated costs', [
      ['labour', 'Labour and field supervision', 'days'],
      ['contractors', 'Contractors and consultants', 'days'],
      ['supplies', 'Supplies and equipment rental'],
      ['food-and-lodging', 'Food and lodging', 'days'],
      ['assays', 'Assays', 'samples'],
      ['sample-shipping', 'Sample shipping'],
      ['supply-transport', 'Transport of supplies', 'km'],
      ['personal-transport', 'Personal transport in Ontario', 'km'],
      ['mobilisation', 'Equipment mobilisation'],
      ['access-trails', 'Access trails', 'km'],
      ['report', 'Report and maps', 'days'],
      ['consultation', 'Aboriginal consultation'],
    ]),
    OTHER_COSTS,
  ],
  otherCategory: OTHER_COSTS,
  overheadCapPercent: 0,
  worksheets: [
    {
      id: 'cost-summary',
      name: 'Cost summary',
      title: 'Worksheet for an assessment work report',
      subtitle: 'Cost summary with receipts',
      includesReceipts: true,
      buildBlocks: (input) => [
        buildTitleFields(input),
        buildHolderFields(input),
        buildCategoryTable(input),
        buildEntryTable(input, { hasReceiptColumn: true }),
        buildWorkerTable(input),
        buildCertification('The work listed here was done on this claim, at the costs stated.'),
      ],
    },
  ],
};
