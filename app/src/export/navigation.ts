import type { ScreenDefinitions } from '../navigation/definitions';
import { ExportScreen, type RecordExportParams } from './ExportScreen';

export type ExportScreenParams = {
  /** Without parameters, the user chooses among favourites and notes. */
  Export: RecordExportParams | undefined;
};

export const exportScreens: ScreenDefinitions<ExportScreenParams> = {
  Export: { component: ExportScreen },
};
