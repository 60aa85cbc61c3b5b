import type { PanelDefinitions, ScreenDefinitions } from '../navigation/definitions';
import { NoteEditorScreen, type NoteEditorParams } from './editor/NoteEditorScreen';
import { NewNotePanel } from './map/NewNotePanel';
import { SavedItemPanel } from './map/SavedItemPanel';

export type SavedItemScreenParams = {
  NoteEditor: NoteEditorParams;
};

export const savedItemScreens: ScreenDefinitions<SavedItemScreenParams> = {
  NoteEditor: { component: NoteEditorScreen, isModal: true },
};

export type SavedItemPanelParams = {
  /** Chooses the GPS position or the crosshair, then opens the editor. */
  NewNote: undefined;
  /** A favourite or a note. */
  SavedItem: { itemId: string };
};

export const savedItemPanels: PanelDefinitions<SavedItemPanelParams> = {
  NewNote: { component: NewNotePanel, isTool: true },
  SavedItem: { component: SavedItemPanel },
};
