import { atom, useAtomValue, useStore } from 'jotai';
import { useEffect, useRef } from 'react';
import { useUser } from '../account/session';
import type { PanelParams } from '../navigation/params';
import { useProvince } from '../state/province';
import { useShowToast } from '../ui/Toast';
import { useMapPanels } from './map-panels';

/** What the user has drawn or selected in a tool. */
interface ToolDraft<Name extends keyof PanelParams> {
  /** Such as `3 points`. */
  summary: string;
  /** Opens the tool with the draft. */
  params: PanelParams[Name];
}

export interface ClosedDraft {
  summary: string;
  restoreDraft(): void;
}

export interface ToolDraftControl {
  /** The draft with which this user last closed the tool in this province. */
  closedDraft: ClosedDraft | undefined;
  /** Call it once the draft has been saved, so that closing the tool offers no Undo. */
  markDraftSaved(): void;
}

/** By tool, province and user. */
const closedDraftsAtom = atom<Record<string, ClosedDraft | undefined>>({});

/**
 * Keeps `draft` when the tool unmounts, for whatever reason. A toast then offers Undo, and the
 * tool gets the draft as `closedDraft` when it next opens. `draft` is null while the tool is empty.
 */
export function useToolDraft<Name extends keyof PanelParams>(
  name: Name,
  draft: ToolDraft<Name> | null,
): ToolDraftControl {
  const store = useStore();
  const showToast = useShowToast();
  const { openPanel } = useMapPanels();
  const province = useProvince().code;
  const draftKey = `${name}/${province}/${useUser()?.id}`;
  const isSavedRef = useRef(false);
  const keepDraftRef = useRef<() => void>(null);

  function setClosedDraft(closedDraft: ClosedDraft | undefined): void {
    store.set(closedDraftsAtom, (drafts) => ({ ...drafts, [draftKey]: closedDraft }));
  }

  function keepDraft(): void {
    if (!draft || isSavedRef.current) return;
    const restoreDraft = (): void => {
      setClosedDraft(undefined);
      openPanel(name, draft.params, province);
    };
    setClosedDraft({ summary: draft.summary, restoreDraft });
    showToast({
      message: `${draft.summary} cleared`,
      action: { label: 'Undo', onPress: restoreDraft },
    });
  }

  useEffect(() => {
    keepDraftRef.current = keepDraft;
  });
  useEffect(() => () => keepDraftRef.current?.(), []);

  return {
    closedDraft: useAtomValue(closedDraftsAtom)[draftKey],
    markDraftSaved() {
      isSavedRef.current = true;
    },
  };
}
