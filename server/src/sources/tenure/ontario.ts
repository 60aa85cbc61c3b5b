import type { TenureKind } from '@mining-claims/core/claims/claim';
import type { CalendarDate } from '@mining-claims/core/time/calendar-date';
import { locateOntarioArchiveMember } from '../service-locations';
import type { SourceRow, TenureSource } from '../source-definition';
import { parseCurrentHolders, parseFormerHolders } from './ontario-holders';
import {
  readDate,
  readText,
  requireAreaGeometry,
  requireTenureId,
  toSentenceCase,
  UnreadableFieldError,
} from './tenure-fields';
import {
  TITLE_HISTORY_LAYER_ID,
  type TitleHistoryRow,
  type TitleHistorySource,
} from './title-history-source';

// Each list of field names has the REST service's name, then the shapefile's.
const ID_FIELDS = ['TENURE_NUMBER_ID', 'TENURE_NUM'] as const;
const DUE_DATE_FIELDS = ['CLAIM_DUE_DATE', 'CLAIM_DUE_'] as const;

export function readClaimNumber(row: SourceRow): string | null {
  return readText(row, ...ID_FIELDS);
}

/** Forfeiture follows the due date, which extensions move past the anniversary. */
function readDueDate(row: SourceRow): CalendarDate | null {
  if (!DUE_DATE_FIELDS.some((fieldName) => fieldName in row.attributes))
    throw new UnreadableFieldError(
      `The row has no field ${DUE_DATE_FIELDS.join(' or ')}`,
      DUE_DATE_FIELDS[0],
    );
  return readDate(row, ...DUE_DATE_FIELDS);
}

const claimSource: TenureSource = {
  id: 'on-claims',
  layerId: 'claims',
  location: locateOntarioArchiveMember(/Operational_Cell_Claims\.shp$/i),
  // The only fields that have the same name in both forms.
  requiredFields: ['ISSUE_DATE', 'HOLDER'],
  needsPermission: true,
  isConfirmed: true,
  parseRow: (row) => ({
    tenureId: requireTenureId(row, ...ID_FIELDS),
    kind: 'claim',
    tenureRight: 'mineral',
    typeLabel: toSentenceCase(readText(row, 'TITLE_TYPE_DESC', 'TITLE_TY_1') ?? 'Mining claim'),
    name: null,
    ...parseCurrentHolders(readText(row, 'HOLDER')),
    registryStatus: readText(row, 'TENURE_STATUS_DESC', 'TENURE_S_1'),
    isLegacy: false,
    issuedAt: readDate(row, 'ISSUE_DATE'),
    expiresAt: readDueDate(row),
  }),
};

const LAND_TENURE_TYPES = {
  patent: { idPrefix: 'PAT', label: 'Mining patent' },
  licence: { idPrefix: 'MLO', label: 'Licence of occupation' },
  lease: { idPrefix: 'LEA', label: 'Mining lease' },
} satisfies Partial<Record<TenureKind, unknown>>;

/** Unconfirmed: the values of the type field. Any other value is taken for a lease. */
function readLandTenureKind(row: SourceRow): keyof typeof LAND_TENURE_TYPES {
  const description = `${readText(row, 'TITLE_TYPE_DESC', 'TITLE_TYPE')} ${readText(row, ...ID_FIELDS)}`;
  if (/\bpat/i.test(description)) return 'patent';
  return /licen[cs]e|\b[ME]LO\b/i.test(description) ? 'licence' : 'lease';
}

/** A bare number gets a prefix, because a claim can have the same number. */
function readLandTenureId(row: SourceRow): string {
  const number = requireTenureId(row, ...ID_FIELDS);
  if (!/^\d+$/.test(number)) return number;
  return `${LAND_TENURE_TYPES[readLandTenureKind(row)].idPrefix}-${number}`;
}

const landTenureSource: TenureSource = {
  id: 'on-patents-leases',
  layerId: 'patents-leases',
  location: locateOntarioArchiveMember(/(?<!Non_)Mining_Land_Tenure\.shp$/i),
  requiredFields: [],
  needsPermission: true,
  isConfirmed: true,
  parseRow(row) {
    const kind = readLandTenureKind(row);
    const { label } = LAND_TENURE_TYPES[kind];
    const rights = readText(row, 'DISPOSITION_LEGAL_RIGHT_DESC', 'DISPOSITIO');
    return {
      tenureId: readLandTenureId(row),
      kind,
      tenureRight: 'mineral',
      typeLabel: rights ? `${label} (${rights.toLowerCase()})` : label,
      name: null,
      ...parseCurrentHolders(readText(row, 'HOLDER')),
      registryStatus: readText(row, 'TENURE_STATUS_DESC', 'STATUS'),
      isLegacy: true,
      issuedAt: readDate(row, 'ISSUE_DATE'),
      expiresAt: readDate(row, 'EXPIRY_DATE', 'EXPIRY_DAT'),
    };
  },
};

/**
 * Both come from the daily archive, and the claims are read first. Leases that were older than the
 * claims would make a conversion to lease look like a lapse.
 */
export const ONTARIO_TENURE_SOURCES: TenureSource[] = [claimSource, landTenureSource];

const END_REASONS = new Map<string, TitleHistoryRow['endReason']>([
  ['Cancelled', 'cancelled'],
  ['Amalgamated', 'amalgamated'],
  ['Merged', 'amalgamated'],
  ['Leased', 'leased'],
]);

function readEndReason(row: SourceRow): TitleHistoryRow['endReason'] {
  const status = readText(row, 'STATUS') ?? '';
  return /^(Active|Hold)/.test(status) ? null : (END_REASONS.get(status) ?? 'unknown');
}

export const ONTARIO_HISTORY_SOURCE: TitleHistorySource = {
  id: 'on-title-history',
  layerId: TITLE_HISTORY_LAYER_ID,
  location: locateOntarioArchiveMember(/Cancelled_Claim_Polygons\.shp$/i),
  requiredFields: ['TENURE_NUM', 'STATUS'],
  needsPermission: true,
  isConfirmed: true,
  parseRow(row) {
    const holder = parseFormerHolders(readText(row, 'HOLDER'));
    if (holder && /\btest\b|do not use/i.test(holder)) return null;
    return {
      tenureId: requireTenureId(row, ...ID_FIELDS),
      revision: Number(readText(row, 'REVISION_N')) || 0,
      holder,
      fromDate: readDate(row, 'ISSUE_DATE'),
      toDate: readDate(row, 'TERMINATIO'),
      endReason: readEndReason(row),
      geometry: requireAreaGeometry(row),
    };
  },
};
