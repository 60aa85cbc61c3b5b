import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { Notice } from '../ui/Notice';
import type { ClosedDraft } from './use-tool-draft';

export function ClosedDraftNotice({ draft }: { draft: ClosedDraft }): ReactNode {
  return (
    <Notice
      tone="info"
      icon={History}
      message={`Last time you had ${draft.summary}.`}
      action={{ label: 'Restore', onPress: draft.restoreDraft }}
    />
  );
}
