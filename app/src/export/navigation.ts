import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import type { ScreenDefinitions } from '../navigation/definitions';

export type ExportScreenParams = {
  /** Without parameters, the user chooses among favourites and notes. */
  Export:
    | { province: ProvinceCode; title: string; records: { layerId: string; featureId: string }[] }
    | undefined;
};

export const exportScreens: ScreenDefinitions<ExportScreenParams> = {
  Export: { component: () => null },
};
