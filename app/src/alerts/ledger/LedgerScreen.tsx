import { ledgerPageSchema } from '@mining-claims/core/alerts/ledger';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import type { ReactNode } from 'react';
import { ProLock } from '../../account/ProLock';
import { Screen } from '../../ui/Screen';
import { StateView } from '../../ui/StateView';
import { PagedList } from '../PagedList';
import { useOpenAlertTarget } from '../use-open-alert-target';
import { LedgerEntryRow } from './LedgerEntryRow';

export function LedgerScreen({
  route,
}: {
  route: { params: { areaWatchId?: string } };
}): ReactNode {
  const openTarget = useOpenAlertTarget();
  return (
    <Screen title="Open ground ledger" isScrollable={false}>
      <ProLock feature="open-ground">
        <PagedList
          path="/ledger"
          query={route.params}
          pageSchema={ledgerPageSchema}
          getKey={(entry) => `${entry.lapsedAt}/${entry.areaWatchId}`}
          renderRow={(entry) => (
            <LedgerEntryRow
              entry={entry}
              onPress={() => openTarget({ type: 'ledger', ...entry })}
            />
          )}
          emptyState={
            <StateView
              icon={BookOpenText}
              title="Nothing has lapsed yet"
              message="The registry is checked every night. Cells that stop being held in your areas are recorded here."
            />
          }
          footnote="Open an entry for its cells, and to see whether they have been staked again."
        />
      </ProLock>
    </Screen>
  );
}
