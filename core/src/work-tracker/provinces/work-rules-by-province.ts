import type { ProvinceCode } from '../../provinces/province-config';
import type { WorkRules } from '../work-rules';
import { britishColumbiaWorkRules } from './british-columbia';
import { novaScotiaWorkRules } from './nova-scotia';
import { ontarioWorkRules } from './ontario';

export const WORK_RULES: Record<ProvinceCode, WorkRules> = {
  NS: novaScotiaWorkRules,
  ON: ontarioWorkRules,
  BC: britishColumbiaWorkRules,
};
