import { useStore } from 'jotai';
import { useState, type ReactNode } from 'react';
import { useProGate } from '../account/use-pro-gate';
import { connectionAtom } from '../state/services';
import { ConfirmSheet } from '../ui/ModalSheet';

interface DownloadGate {
  /** Calls `start` once the user has Pro and, on mobile data, has agreed. `sizeText` is such as `18 MB`. */
  requestDownload(sizeText: string, start: () => void): void;
  /** The question about mobile data, while it is open. */
  mobileDataSheet: ReactNode;
}

export function useDownloadGate(): DownloadGate {
  const store = useStore();
  const runWithPro = useProGate();
  const [question, setQuestion] = useState<{ sizeText: string; start(): void } | null>(null);
  return {
    requestDownload: (sizeText, start) =>
      runWithPro('offline', () =>
        store.get(connectionAtom).isMetered ? setQuestion({ sizeText, start }) : start(),
      ),
    mobileDataSheet: question && (
      <ConfirmSheet
        title="Download on mobile data?"
        message={`You’re not on Wi-Fi. This will use ${question.sizeText} of your data plan.`}
        confirmLabel="Use mobile data"
        cancelLabel="Not now"
        onConfirm={() => {
          setQuestion(null);
          question.start();
        }}
        onCancel={() => setQuestion(null)}
      />
    ),
  };
}
