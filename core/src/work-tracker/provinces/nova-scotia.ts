import { PROSPECTING_RULES } from '../../prospecting/prospecting-rules';
import { formatDate } from '../../time/calendar-date';
import type { WorkRules } from '../work-rules';
import { formatQuantities, sumCostCents, type WorkTotals } from '../work-totals';
import {
  buildCertification,
  buildEntryTable,
  buildFieldLog,
  buildHolderFields,
  buildTitleFields,
  buildWorkerTable,
  formatAmount,
} from '../worksheets/common-blocks';
import type { Block, TableRow, WorksheetInput } from '../worksheets/worksheet';
import { OTHER_WORK, OVERHEAD_LINES, WORK_LINES, type FormLine } from './nova-scotia-lines';

const FORM_LINES = [...WORK_LINES, ...OVERHEAD_LINES];

/** Returns the row of `line` and, where it has several categories, a row for each that was used. */
function buildLineRows(line: FormLine, { categoryTotals }: WorkTotals): TableRow[] {
  const lineNumber = String(FORM_LINES.indexOf(line) + 1);
  const totals = categoryTotals.filter(({ category }) => line.categories.includes(category));
  if (totals.length === 0) return [{ cells: [lineNumber, line.label, '', '–'], style: 'muted' }];
  const amount = formatAmount(sumCostCents(totals));
  if (line.categories.length === 1) {
    const entries = totals.flatMap((total) => total.entries);
    return [{ cells: [lineNumber, line.label, formatQuantities(entries), amount] }];
  }
  return [
    { cells: [lineNumber, line.label, '', amount] },
    ...totals.map(({ category, entries, costCents }): TableRow => ({
      cells: ['', `– ${category.label}, ${formatAmount(costCents)}`, formatQuantities(entries), ''],
      style: 'muted',
    })),
  ];
}

function buildExpenditureTable({ rules, totals }: WorksheetInput): Block {
  const creditLabel = `Overhead credited (at most ${rules.overheadCapPercent}% of the work)`;
  return {
    kind: 'table',
    heading: 'Expenditure',
    columns: [
      { label: 'Line', widthShare: 7 },
      { label: 'Type of work', widthShare: 52 },
      { label: 'Quantity', widthShare: 21, isNumeric: true },
      { label: 'Amount', widthShare: 20, isNumeric: true },
    ],
    rows: [
      ...WORK_LINES.flatMap((line) => buildLineRows(line, totals)),
      { cells: ['', 'Subtotal, work', '', formatAmount(totals.workCents)], style: 'subtotal' },
      ...OVERHEAD_LINES.flatMap((line) => buildLineRows(line, totals)),
      {
        cells: ['', 'Subtotal, overhead', '', formatAmount(totals.overheadCents)],
        style: 'subtotal',
      },
      {
        cells: ['', creditLabel, '', formatAmount(totals.creditedOverheadCents)],
        style: 'subtotal',
      },
      { cells: ['', 'Grand total', '', formatAmount(totals.creditedCents)], style: 'total' },
    ],
  };
}

function buildForm10(input: WorksheetInput): Block[] {
  return [
    buildTitleFields(input),
    buildHolderFields(input),
    buildExpenditureTable(input),
    buildEntryTable(input),
    buildWorkerTable(input),
    buildCertification('The work listed here was done on this licence, at the costs stated.'),
  ];
}

function buildSampleTable({ entries }: WorksheetInput): Block {
  return {
    kind: 'table',
    heading: 'Samples and assay results',
    columns: [
      { label: 'Date', widthShare: 15 },
      { label: 'Samples', widthShare: 85 },
    ],
    rows: entries
      .filter(({ samples }) => samples !== '')
      .map(({ date, samples }) => ({ cells: [formatDate(date), samples] })),
  };
}

function buildForm11(input: WorksheetInput): Block[] {
  const { province, claim, totals } = input;
  const tracts = claim ? PROSPECTING_RULES[province].formatCells(claim.cellKeys) : [];
  return [
    buildTitleFields(input),
    buildHolderFields(input),
    {
      kind: 'table',
      heading: 'Map, tracts and claims',
      columns: [
        { label: 'Computed from the licence outline. Check against the licence.', widthShare: 100 },
      ],
      rows: tracts.map((tract) => ({ cells: [tract] })),
    },
    buildWorkerTable(input),
    buildFieldLog(input),
    buildSampleTable(input),
    {
      kind: 'paragraph',
      heading: 'To attach',
      text: `Form 10, with a grand total of ${formatAmount(totals.creditedCents)}; a map of the traverses and sample sites; and the assay certificates.`,
    },
    buildCertification('This statement is a true account of the prospecting done on this licence.'),
  ];
}

export const novaScotiaWorkRules: WorkRules = {
  titleLabel: 'Licence',
  clientNumberLabel: 'NovaROC client number',
  categories: FORM_LINES.flatMap(({ categories }) => categories),
  otherCategory: OTHER_WORK,
  overheadCapPercent: 10,
  worksheets: [
    {
      id: 'form-10',
      name: 'Form 10',
      title: 'Worksheet for Form 10',
      subtitle: 'Statement of assessment work expenditure',
      includesReceipts: false,
      buildBlocks: buildForm10,
    },
    {
      id: 'form-11',
      name: 'Form 11',
      title: 'Worksheet for Form 11',
      subtitle: 'Prospector’s statement',
      includesReceipts: false,
      buildBlocks: buildForm11,
    },
  ],
};
