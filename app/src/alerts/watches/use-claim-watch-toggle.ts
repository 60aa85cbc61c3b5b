import { MAX_CLAIM_WATCH_COUNT } from '@mining-claims/core/alerts/claim-watch';
import { formatCount } from '@mining-claims/core/text/format-number';
import { useProGate } from '../../account/use-pro-gate';
import { useShowToast } from '../../ui/Toast';
import { describeWatchError, useWatchActions } from './use-watch-actions';

export interface ClaimWatchToggle {
  isBusy: boolean;
  startWatching(): void;
  stopWatching(): void;
}

/** `path` selects one claim or a holder's claims, and `subject` names them to the user. */
export function useClaimWatchToggle(path: string, subject: string): ClaimWatchToggle {
  const runWithPro = useProGate();
  const showToast = useShowToast();
  const { isBusy, sendChange, announceWatch } = useWatchActions();

  function showError(error: unknown): void {
    showToast({ message: describeWatchError(error, formatCount(MAX_CLAIM_WATCH_COUNT, 'claim')) });
  }

  function startWatching(): void {
    runWithPro('claim-watch', () => {
      sendChange(path, { method: 'PUT' }).then(
        () => announceWatch(`Watching ${subject}.`, ['push', 'calendar']),
        showError,
      );
    });
  }

  function stopWatching(): void {
    const undo = { label: 'Undo', onPress: startWatching };
    sendChange(path, { method: 'DELETE' }).then(
      () => showToast({ message: `Stopped watching ${subject}.`, action: undo }),
      showError,
    );
  }

  return { isBusy, startWatching, stopWatching };
}
