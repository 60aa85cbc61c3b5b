import type { SaveSubject } from './save-subject';
import type { ScreenDefinitions, PanelDefinitions } from '../navigation/definitions';

export type SavedItemScreenParams = {
  NoteEditor: { noteId?: string; subject?: SaveSubject };
};

export const savedItemScreens: ScreenDefinitions<SavedItemScreenParams> = {
  NoteEditor: { component: () => null },
};

export type SavedItemPanelParams = {
  /** Chooses the GPS position or the crosshair, then opens the editor. */
  NewNote: undefined;
};

export const savedItemPanels: PanelDefinitions<SavedItemPanelParams> = {
  NewNote: { component: () => null },
};
