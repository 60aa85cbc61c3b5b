import type { TenureKind, TenureRight } from '@mining-claims/core/claims/claim';
import type { CalendarDate } from '@mining-claims/core/time/calendar-date';
import { locateBritishColumbiaLayer } from '../service-locations';
import type { SourceRow, TenureRow, TenureSource } from '../source-definition';
import {
  hasTerminationPassed,
  readDate,
  readText,
  requireTenureId,
  toSentenceCase,
  UnreadableFieldError,
} from './tenure-fields';

const ID_FIELD = 'TENURE_NUMBER_ID';

/** Lower numbers were staked with posts, before the cell grid of 2005-01-12. */
const FIRST_CELL_TITLE_NUMBER = 500_000;

const RIGHTS_BY_CODE = new Map<string, TenureRight>([
  ['M', 'mineral'],
  ['P', 'placer'],
  ['C', 'coal'],
]);

const KINDS_BY_SUBTYPE = new Map<string, TenureKind>([
  ['APPLICATION', 'application'],
  ['LEASE', 'lease'],
  ['LICENSE', 'licence'],
]);

function readRight(row: SourceRow): TenureRight {
  const type = readText(row, 'TENURE_TYPE_CODE', 'TENURE_TYPE_DESCRIPTION');
  const right = RIGHTS_BY_CODE.get(type?.charAt(0).toUpperCase() ?? '');
  if (right) return right;
  throw new UnreadableFieldError(
    `TENURE_TYPE_CODE must be M, P or C, received ${type}`,
    'TENURE_TYPE_CODE',
    'M',
  );
}

/** The feed names one owner of a title, and counts the others. */
function readHolders(row: SourceRow): Pick<TenureRow, 'holder' | 'holderNames'> {
  const name = readText(row, 'OWNER_NAME');
  if (name === null) return { holder: null, holderNames: [] };
  const otherCount = Number(readText(row, 'NUMBER_OF_OWNERS')) - 1;
  const others = otherCount === 1 ? '1 other' : `${otherCount} others`;
  return { holder: otherCount > 0 ? `${name} and ${others}` : name, holderNames: [name] };
}

function parseTitle(row: SourceRow, importDate: CalendarDate): TenureRow | null {
  if (hasTerminationPassed(row, importDate)) return null;
  const tenureId = requireTenureId(row, ID_FIELD);
  const tenureRight = readRight(row);
  // Only the subtype identifies an application: it has a good-to date like a claim.
  const subtype = readText(row, 'TENURE_SUB_TYPE_DESCRIPTION') ?? '';
  const kind = KINDS_BY_SUBTYPE.get(subtype.toUpperCase()) ?? 'claim';
  return {
    tenureId,
    kind,
    tenureRight,
    typeLabel: toSentenceCase(`${tenureRight} ${kind}`),
    name: readText(row, 'CLAIM_NAME'),
    ...readHolders(row),
    registryStatus: readText(row, 'PROTECTED_IND') === 'Y' ? 'Protected' : null,
    isLegacy: Number(tenureId) < FIRST_CELL_TITLE_NUMBER,
    issuedAt: readDate(row, 'ISSUE_DATE'),
    expiresAt: readDate(row, 'GOOD_TO_DATE'),
  };
}

export const BRITISH_COLUMBIA_TENURE_SOURCES: TenureSource[] = [
  {
    id: 'bc-claims',
    layerId: 'claims',
    location: locateBritishColumbiaLayer('WHSE_MINERAL_TENURE.MTA_ACQUIRED_TENURE_SVW', {
      sortBy: ID_FIELD,
    }),
    requiredFields: [ID_FIELD, 'TENURE_TYPE_CODE', 'GOOD_TO_DATE'],
    needsPermission: false,
    isConfirmed: true,
    parseRow: parseTitle,
  },
];
