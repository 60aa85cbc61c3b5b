import type { ClaimRecord } from '../claims/claim';
import type { CellKey } from '../grids/staking-grid';
import type { ProvinceCode } from '../provinces/province-config';
import type { CalendarDate } from '../time/calendar-date';
import { britishColumbiaRules } from './british-columbia';
import { novaScotiaRules } from './nova-scotia';
import { ontarioRules } from './ontario';

/** What the assessment, the targets and the calculator need to know of a province. */
export interface ProspectingRules {
  /** From 0 to 1, by bedrock legend category. A category that is absent counts 0. */
  rockFavourability: Partial<Record<string, number>>;
  /** Layers that cover a few districts only, so that finding nothing in them is not "none nearby". */
  localSurveyLayerIds: string[];
  /** The most adjoining cells that one title can have. */
  maxGroupCellCount: number;
  /** What a group of adjoining cells becomes, such as `licence`. */
  titleNoun: string;
  /** The lines that name `cellKeys` in the registry's notation. */
  formatCells(cellKeys: CellKey[]): string[];
  /** What the user does in the registry to acquire the ground. */
  stakingProcess: string;
  /** True when the fee buys an application that the province may refuse. */
  isDiscretionary: boolean;
  /** What a first-time staker needs. */
  prerequisites: { title: string; description: string }[];
  /** The years from registration to the first due date. */
  firstTermYears: number;
  /** Set when the province restarted every older claim at year 1 on this date. */
  workScheduleStartDate?: CalendarDate;
  /** True for a claim that owes the fee table's `reduced-work` amount. */
  hasReducedWork?(claim: Pick<ClaimRecord, 'typeLabel'>): boolean;
}

export const PROSPECTING_RULES: Record<ProvinceCode, ProspectingRules> = {
  NS: novaScotiaRules,
  ON: ontarioRules,
  BC: britishColumbiaRules,
};
