import { alertPageSchema } from '@mining-claims/core/alerts/alert';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { Screen } from '../ui/Screen';
import { StateView } from '../ui/StateView';
import { AlertRow } from './AlertRow';
import { PagedList } from './PagedList';

export function AlertHistoryScreen(): ReactNode {
  return (
    <Screen title="All alerts" isScrollable={false}>
      <PagedList
        path="/alerts"
        pageSchema={alertPageSchema}
        getKey={(alert) => String(alert.id)}
        renderRow={(alert) => <AlertRow alert={alert} />}
        emptyState={
          <StateView
            icon={Bell}
            title="No alerts yet"
            message="Reminders, removals and lapsed ground are listed here."
          />
        }
      />
    </Screen>
  );
}
