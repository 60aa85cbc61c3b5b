import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import type { ScreenDefinitions } from '../navigation/definitions';

export type WorkTrackerScreenParams = {
  WorkTracker: undefined;
  WorkRecord: { province: ProvinceCode; tenureId: string };
};

export const workTrackerScreens: ScreenDefinitions<WorkTrackerScreenParams> = {
  WorkTracker: { component: () => null },
  WorkRecord: { component: () => null },
};
