import type { ClaimKey } from '@mining-claims/core/work-tracker/work-period';
import type { ScreenDefinitions } from '../navigation/definitions';
import { EntryEditorScreen, type EntryEditorParams } from './editor/EntryEditorScreen';
import { WorkTrackerScreen } from './list/WorkTrackerScreen';
import { WorkRecordScreen } from './record/WorkRecordScreen';
import { WorksheetScreen, type WorksheetParams } from './worksheet/WorksheetScreen';

export type WorkTrackerScreenParams = {
  WorkTracker: undefined;
  WorkRecord: ClaimKey;
  WorkEntryEditor: EntryEditorParams;
  Worksheet: WorksheetParams;
};

export const workTrackerScreens: ScreenDefinitions<WorkTrackerScreenParams> = {
  WorkTracker: { component: WorkTrackerScreen },
  WorkRecord: { component: WorkRecordScreen },
  WorkEntryEditor: { component: EntryEditorScreen, isModal: true },
  Worksheet: { component: WorksheetScreen },
};
