import type { WorkEntry } from '../../saved-items/saved-item';
import { formatArea } from '../../text/format-measure';
import { formatCount, formatNumber } from '../../text/format-number';
import { formatDate, type CalendarDate } from '../../time/calendar-date';
import { getCategory, listGroups } from '../work-rules';
import { formatDecimal, formatQuantities, sumCostCents, sumHours } from '../work-totals';
import type { Block, TableRow, WorksheetInput } from './worksheet';

/** Always with cents, so that a column of amounts aligns. */
export function formatAmount(amountCents: number): string {
  return `$${formatNumber(amountCents / 100, 2)}`;
}

function formatHours(hours: number): string {
  return hours === 0 ? '' : formatDecimal(hours);
}

function formatOptionalDate(date: CalendarDate | null | undefined): string {
  return date ? formatDate(date) : '';
}

function joinLines(lines: string[]): string {
  return lines.filter((line) => line !== '').join('\n');
}

function describeWorkDates({ entries, periodStart, earlierEntryCount }: WorksheetInput): string {
  const endDates = new Set([entries[0]?.date, entries.at(-1)?.date].map(formatOptionalDate));
  const range = [...endDates].join(' to ');
  if (earlierEntryCount === 0) return range;
  const earlierEntries = formatCount(earlierEntryCount, 'entry', 'entries');
  return `${range} (leaves out ${earlierEntries} before ${formatOptionalDate(periodStart)})`;
}

export function buildTitleFields(input: WorksheetInput): Block {
  const { rules, tenureId, claim } = input;
  return {
    kind: 'fields',
    heading: rules.titleLabel,
    fields: [
      {
        label: `${rules.titleLabel} number`,
        value: claim?.name ? `${tenureId} (${claim.name})` : tenureId,
      },
      { label: 'Type', value: claim?.typeLabel ?? '' },
      { label: 'Area', value: claim ? formatArea(claim.areaHectares) : '' },
      { label: 'Issued', value: formatOptionalDate(claim?.issuedAt) },
      { label: 'Due date', value: formatOptionalDate(claim?.expiresAt) },
      { label: 'Dates of work', value: describeWorkDates(input) },
    ],
  };
}

export function buildHolderFields({ rules, holder }: WorksheetInput): Block {
  return {
    kind: 'fields',
    heading: 'Holder',
    fields: [
      { label: 'Name', value: holder.name },
      { label: rules.clientNumberLabel, value: holder.clientNumber },
      { label: 'Phone', value: holder.phone },
      { label: 'Address', value: holder.address },
      { label: 'Email', value: holder.email },
    ],
  };
}

/** Totals by category, with a subtotal for each group. */
export function buildCategoryTable({ totals }: WorksheetInput): Block {
  const groups = listGroups(totals.categoryTotals.map(({ category }) => category));
  const rows = groups.flatMap((group): TableRow[] => {
    const groupTotals = totals.categoryTotals.filter(({ category }) => category.group === group);
    const subtotal = formatAmount(sumCostCents(groupTotals));
    return [
      ...groupTotals.map(({ category, entries, costCents }) => ({
        cells: [
          category.label,
          formatQuantities(entries),
          formatHours(sumHours(entries)),
          formatAmount(costCents),
        ],
      })),
      { cells: [`Subtotal, ${group.toLowerCase()}`, '', '', subtotal], style: 'subtotal' },
    ];
  });
  const totalCells = [
    'Grand total',
    '',
    formatHours(totals.hours),
    formatAmount(totals.creditedCents),
  ];
  return {
    kind: 'table',
    heading: 'Costs by category',
    columns: [
      { label: 'Category', widthShare: 47 },
      { label: 'Quantity', widthShare: 22, isNumeric: true },
      { label: 'Hours', widthShare: 11, isNumeric: true },
      { label: 'Amount', widthShare: 20, isNumeric: true },
    ],
    rows: [...rows, { cells: totalCells, style: 'total' }],
  };
}

/** Receipts are numbered like their entries. */
export function formatReceiptName(entryIndex: number): string {
  return `Receipt ${entryIndex + 1}`;
}

export function buildEntryTable(
  { rules, entries, totals }: WorksheetInput,
  { hasReceiptColumn = false } = {},
): Block {
  const listReceiptCells = (text: string): string[] => (hasReceiptColumn ? [text] : []);
  const rows = entries.map((entry, index) => ({
    cells: [
      String(index + 1),
      formatDate(entry.date),
      joinLines([getCategory(rules, entry.category).label, entry.description]),
      ...listReceiptCells(entry.photoIds.length > 0 ? formatReceiptName(index) : 'None'),
      formatQuantities([entry]),
      formatHours(entry.hours),
      formatAmount(entry.costCents),
    ],
  }));
  const spentAmount = formatAmount(sumCostCents(entries));
  const totalCells = [
    '',
    '',
    'Total spent',
    ...listReceiptCells(''),
    '',
    formatHours(totals.hours),
    spentAmount,
  ];
  return {
    kind: 'table',
    heading: 'Entries',
    columns: [
      { label: 'No.', widthShare: 7 },
      { label: 'Date', widthShare: 14 },
      { label: 'Work', widthShare: hasReceiptColumn ? 31 : 46 },
      ...listReceiptCells('Receipt').map((label) => ({ label, widthShare: 15 })),
      { label: 'Quantity', widthShare: 14, isNumeric: true },
      { label: 'Hours', widthShare: 10, isNumeric: true },
      { label: 'Amount', widthShare: 18, isNumeric: true },
    ],
    rows: [...rows, { cells: totalCells, style: 'total' }],
  };
}

export function buildFieldLog({ rules, entries }: WorksheetInput): Block {
  const describeWork = (entry: WorkEntry): string =>
    joinLines([
      getCategory(rules, entry.category).label,
      formatQuantities([entry]),
      entry.description,
    ]);
  return {
    kind: 'table',
    heading: 'Work done and observations',
    columns: [
      { label: 'Date', widthShare: 15 },
      { label: 'Work', widthShare: 36 },
      { label: 'Observations', widthShare: 39 },
      { label: 'Hours', widthShare: 10, isNumeric: true },
    ],
    rows: entries.map((entry) => ({
      cells: [
        formatDate(entry.date),
        describeWork(entry),
        entry.observations,
        formatHours(entry.hours),
      ],
    })),
  };
}

/** Returns a line for each month of the sorted `dates`, such as `4, 5, 9 Jan 2027`. */
function formatDatesByMonth(dates: CalendarDate[]): string {
  const parts = dates.map((date, index) =>
    dates[index + 1]?.slice(0, 7) === date.slice(0, 7)
      ? `${Number(date.slice(8))}, `
      : `${formatDate(date)}\n`,
  );
  return parts.join('').trimEnd();
}

/** Each line of an entry's `workers` is one person. Lines that differ only in case or spacing are the same. */
export function buildWorkerTable({ entries }: WorksheetInput): Block {
  const workersByKey = new Map<string, { name: string; dates: Set<CalendarDate> }>();
  for (const { workers, date } of entries)
    for (const line of workers.split(/[\n;]/)) {
      const name = line.trim().replace(/\s+/g, ' ');
      if (name === '') continue;
      const worker = workersByKey.get(name.toLowerCase()) ?? { name, dates: new Set() };
      worker.dates.add(date);
      workersByKey.set(name.toLowerCase(), worker);
    }
  return {
    kind: 'table',
    heading: 'Workers',
    columns: [
      { label: 'Name and address', widthShare: 38 },
      { label: 'Dates worked', widthShare: 53 },
      { label: 'Days', widthShare: 9, isNumeric: true },
    ],
    rows: [...workersByKey.values()].map(({ name, dates }) => ({
      cells: [name, formatDatesByMonth([...dates]), String(dates.size)],
    })),
  };
}

export function buildCertification(text: string): Block {
  const labels = ['Name', 'Position', 'Place and date', 'Signature'];
  return {
    kind: 'certification',
    heading: 'Certification',
    text,
    fields: labels.map((label) => ({ label, value: '' })),
  };
}
