import type { CalendarDate } from '@mining-claims/core/time/calendar-date';
import { locateNovaRocLayer } from '../service-locations';
import type { SourceRow, TenureRow, TenureSource } from '../source-definition';
import {
  hashGeometry,
  hasTerminationPassed,
  readDate,
  readText,
  requireAreaGeometry,
  requireTenureId,
} from './tenure-fields';
import { TITLE_HISTORY_LAYER_ID, type TitleHistorySource } from './title-history-source';

const ID_FIELD = 'TENURE_NUMBER_ID';
const STATUS_FIELD = 'MINERAL_TENURE_STATUS_CODE';

const STATUS_LABELS = new Map([
  ['GOOD_STAND', 'Good standing'],
  ['PENDING', 'Application pending'],
  ['APPL_RNWL', 'Renewal applied for'],
  ['PEND_RGP', 'Regroup pending'],
  ['APPL_TRANS', 'Transfer applied for'],
  ['PEND_EXPIRY', 'Expiry pending'],
  ['EXPIRED', 'Expired'],
]);

/** Any other status, known or not, holds its ground. */
function isTerminated(row: SourceRow, importDate: CalendarDate): boolean {
  const status = readText(row, STATUS_FIELD);
  if (status === 'EXPIRED') return hasTerminationPassed(row, importDate);
  return status === 'TERMINATED' || status === 'CANCELLED';
}

/** Recognises a lease in a file that has both kinds: by its type code, or a number such as `98-1`. */
function isLeaseRow(row: SourceRow): boolean {
  return (
    readText(row, 'MTA_TITLE_TYPE_CODE') === 'MLE' ||
    readText(row, 'MTA_TENURE_TYPE_CODE') === 'MLE' ||
    /^\d\d-\d+$/.test(requireTenureId(row, ID_FIELD))
  );
}

function parseTitle(row: SourceRow, isLease: boolean): TenureRow {
  const status = readText(row, STATUS_FIELD);
  const grantedKind = isLease ? 'lease' : 'claim';
  return {
    tenureId: requireTenureId(row, ID_FIELD),
    kind: status === 'PENDING' ? 'application' : grantedKind,
    tenureRight: 'mineral',
    typeLabel: isLease ? 'Mineral lease' : 'Exploration licence',
    name: null,
    holder: null,
    holderNames: [],
    registryStatus: status && (STATUS_LABELS.get(status) ?? status),
    isLegacy: false,
    issuedAt: readDate(row, 'ISSUE_DATE'),
    expiresAt: readDate(row, 'EXPIRY_DATE', 'GOOD_TO_DATE'),
  };
}

/** A row without the number field is identified by its polygon. */
function readPendingExpiryId(row: SourceRow): string {
  return readText(row, ID_FIELD) ?? `PENDING-${hashGeometry(row)}`;
}

/** The registry has not released the ground of any row of this layer, whatever its fields say. */
function parsePendingExpiry(row: SourceRow): TenureRow {
  const overrides = { [ID_FIELD]: readPendingExpiryId(row), [STATUS_FIELD]: 'PEND_EXPIRY' };
  return parseTitle({ ...row, attributes: { ...row.attributes, ...overrides } }, false);
}

const SHARED_DEFINITION = {
  layerId: 'claims',
  requiredFields: [ID_FIELD, STATUS_FIELD, 'EXPIRY_DATE'],
  needsPermission: false,
  isConfirmed: true,
};

export const NOVA_SCOTIA_TENURE_SOURCES: TenureSource[] = [
  {
    ...SHARED_DEFINITION,
    id: 'ns-claims',
    location: locateNovaRocLayer(1, 'Exploration Licences'),
    parseRow: (row, importDate) =>
      isTerminated(row, importDate) ? null : parseTitle(row, isLeaseRow(row)),
  },
  {
    ...SHARED_DEFINITION,
    id: 'ns-leases',
    location: locateNovaRocLayer(7, 'Mineral Leases'),
    parseRow: (row, importDate) => (isTerminated(row, importDate) ? null : parseTitle(row, true)),
  },
  {
    ...SHARED_DEFINITION,
    id: 'ns-pending-expiries',
    location: locateNovaRocLayer(2, 'Pending Expired Licences'),
    requiredFields: [],
    isConfirmed: false,
    isAuxiliary: true,
    parseRow: parsePendingExpiry,
  },
];

/** Unconfirmed: the layer was seen in a sibling service, and its fields are assumed. */
export const NOVA_SCOTIA_HISTORY_SOURCE: TitleHistorySource = {
  id: 'ns-title-history',
  layerId: TITLE_HISTORY_LAYER_ID,
  location: locateNovaRocLayer(20, 'Inactive Licences'),
  requiredFields: [ID_FIELD],
  needsPermission: false,
  isConfirmed: false,
  parseRow: (row) => ({
    tenureId: requireTenureId(row, ID_FIELD),
    revision: Number(readText(row, 'REVISION_NUMBER')) || 0,
    holder: null,
    fromDate: readDate(row, 'ISSUE_DATE'),
    toDate: readDate(row, 'TERMINATION_DATE', 'EXPIRY_DATE'),
    endReason: readText(row, STATUS_FIELD) === 'CANCELLED' ? 'cancelled' : 'unknown',
    geometry: requireAreaGeometry(row),
  }),
};
