import { measureAreaHectares } from '@mining-claims/core/geometry/geodesy';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import type { CalendarDate } from '@mining-claims/core/time/calendar-date';
import type { SourceRow } from '@mining-claims/server/sources/source-definition';
import { listCellKeys } from './cell-shape';
import type { EndedTitle, SampleTenure, SampleTitle } from './sample-title';

type Attributes = SourceRow['attributes'];

const NOVA_SCOTIA_CLAIM_HECTARES = 16.19;

function toRows<Title extends SampleTitle>(
  titles: Title[],
  toAttributes: (title: Title) => Attributes,
): SourceRow[] {
  return titles.map((title) => ({ attributes: toAttributes(title), geometry: title.geometry }));
}

function measureHectares(title: SampleTitle): number {
  return Number(measureAreaHectares(title.geometry).toFixed(2));
}

function toNovaScotiaTitle(title: SampleTitle): Attributes {
  const isPending = title.kind === 'application';
  const toEpochMilliseconds = (date: CalendarDate): number | null =>
    isPending ? null : Date.parse(date);
  return {
    TENURE_NUMBER_ID: String(title.number),
    MINERAL_TENURE_STATUS_CODE: isPending ? 'PENDING' : 'GOOD_STAND',
    ISSUE_DATE: toEpochMilliseconds(title.issueDate),
    EXPIRY_DATE: toEpochMilliseconds(title.dueDate),
    GOOD_TO_DATE: toEpochMilliseconds(title.dueDate),
    TERMINATION_DATE: null,
    AREA_IN_HECTARES: listCellKeys(title.shape).length * NOVA_SCOTIA_CLAIM_HECTARES,
  };
}

function toNovaScotiaEndedTitle(title: EndedTitle): Attributes {
  return {
    ...toNovaScotiaTitle(title),
    MINERAL_TENURE_STATUS_CODE: title.endReason === 'Cancelled' ? 'CANCELLED' : 'TERMINATED',
    TERMINATION_DATE: Date.parse(title.endDate),
  };
}

function toOntarioClaim(title: SampleTitle): Attributes {
  const isSingleCell = listCellKeys(title.shape).length === 1;
  return {
    TENURE_NUM: String(title.number),
    TITLE_TY_1: isSingleCell ? 'Single Cell Mining Claim' : 'Multi-cell Mining Claim',
    TENURE_S_1: 'Active',
    ISSUE_DATE: title.issueDate,
    ANNIVERSAR: title.dueDate,
    CLAIM_DUE_: title.dueDate,
    HOLDER: `(100) ${title.holder}`,
  };
}

function toOntarioLandTenure(title: SampleTitle): Attributes {
  const isPatent = title.kind === 'patent';
  return {
    TENURE_NUM: `${isPatent ? 'PAT' : 'LEA'}-${title.number}`,
    TITLE_TYPE: isPatent ? 'Patent' : 'Lease',
    DISPOSITIO: 'Mining and Surface Rights',
    AREA_IN_HE: measureHectares(title),
    EXPIRY_DAT: isPatent ? null : title.dueDate,
    HOLDER: `(100) ${title.holder}`,
    STATUS: 'Active',
  };
}

function toOntarioEndedClaim(title: EndedTitle): Attributes {
  return {
    TENURE_NUM: String(title.number),
    REVISION_N: 1,
    ISSUE_DATE: title.issueDate,
    TERMINATIO: title.endDate,
    STATUS: title.endReason,
    HOLDER: `(10000001) ${title.holder} (100%)`,
  };
}

function toBritishColumbiaTitle(title: SampleTitle): Attributes {
  const type = title.isPlacer ? 'Placer' : 'Mineral';
  return {
    TENURE_NUMBER_ID: title.number,
    CLAIM_NAME:
      title.number % 4 === 0
        ? null
        : `${title.holder.split(' ')[1]?.toUpperCase()} ${1 + (title.number % 30)}`,
    TENURE_TYPE_CODE: type.charAt(0),
    TENURE_TYPE_DESCRIPTION: type,
    TENURE_SUB_TYPE_DESCRIPTION: title.kind.toUpperCase(),
    TITLE_TYPE_DESCRIPTION:
      title.shape.length > 0 ? `${type} Cell Title Submission` : 'Four Post Claim',
    ISSUE_DATE: `${title.issueDate}Z`,
    GOOD_TO_DATE: `${title.dueDate}Z`,
    TERMINATION_DATE: null,
    PROTECTED_IND: 'N',
    AREA_IN_HECTARES: measureHectares(title),
    OWNER_NAME: title.holder.toUpperCase(),
    PERCENT_OWNERSHIP: 100,
    NUMBER_OF_OWNERS: 1,
  };
}

/** Returns the rows of each tenure and history source by its ID, in the publisher's fields. */
export function toTenureRows(
  province: ProvinceCode,
  { titles, endedTitles }: SampleTenure,
): Record<string, SourceRow[]> {
  const claims = titles.filter(({ kind }) => kind === 'claim' || kind === 'application');
  const landTenure = titles.filter(({ kind }) => kind === 'lease' || kind === 'patent');
  switch (province) {
    case 'NS':
      return {
        'ns-claims': toRows(claims, toNovaScotiaTitle),
        'ns-leases': toRows(landTenure, toNovaScotiaTitle),
        'ns-title-history': toRows(endedTitles, toNovaScotiaEndedTitle),
      };
    case 'ON':
      return {
        'on-claims': toRows(claims, toOntarioClaim),
        'on-patents-leases': toRows(landTenure, toOntarioLandTenure),
        'on-title-history': toRows(endedTitles, toOntarioEndedClaim),
      };
    case 'BC':
      return { 'bc-claims': toRows(titles, toBritishColumbiaTitle) };
  }
}
