import type { AreaWatch } from '@mining-claims/core/alerts/area-watch';
import { ledgerPageSchema } from '@mining-claims/core/alerts/ledger';
import { EXPIRING_SOON_DAYS } from '@mining-claims/core/claims/claim-status';
import { formatNumber } from '@mining-claims/core/text/format-number';
import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import Pencil from 'lucide-react-native/icons/pencil';
import Pentagon from 'lucide-react-native/icons/pentagon';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ProLock } from '../../account/ProLock';
import { describeError } from '../../api/describe-error';
import { QueryView } from '../../api/QueryView';
import { useMapPanels } from '../../map/map-panels';
import { MapSheet } from '../../map/MapSheet';
import { ToolTotals } from '../../map/MapTool';
import { useRecordOnMap } from '../../records/use-record-on-map';
import { unitsAtom } from '../../settings/preferences';
import { useProvince } from '../../state/province';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { ConfirmSheet } from '../../ui/ModalSheet';
import { SkeletonList } from '../../ui/Skeleton';
import { Row } from '../../ui/Stack';
import { StateView } from '../../ui/StateView';
import { useShowToast } from '../../ui/Toast';
import { formatLargeArea, joinParts } from '../format-alert-text';
import { LedgerEntryRow } from '../ledger/LedgerEntryRow';
import { useAlertQuery } from '../use-alert-query';
import { useWatchActions } from '../watches/use-watch-actions';
import { useWatches } from '../watches/use-watches';
import { AreaNameSheet } from './AreaNameSheet';

const PREVIEW_ENTRY_COUNT = 5;

function AreaLedger({ areaWatchId }: { areaWatchId: string }): ReactNode {
  const navigation = useNavigation();
  const { pushPanel } = useMapPanels();
  const query = useAlertQuery(`/ledger?areaWatchId=${areaWatchId}`, ledgerPageSchema);
  return (
    <QueryView query={query} skeleton={<SkeletonList rowCount={1} />}>
      {({ items }) => (
        <Section title="Open ground ledger">
          {items.length === 0 && (
            <ListRow
              title="Nothing has lapsed yet"
              subtitle="The registry is checked every night, from the day you drew this area."
            />
          )}
          {items.slice(0, PREVIEW_ENTRY_COUNT).map((entry) => (
            <LedgerEntryRow
              key={entry.lapsedAt}
              entry={entry}
              onPress={() => pushPanel('LapsedGround', { areaWatchId, lapsedAt: entry.lapsedAt })}
            />
          ))}
          {items.length > PREVIEW_ENTRY_COUNT && (
            <ListRow
              title="Whole ledger"
              onPress={() => navigation.navigate('Ledger', { areaWatchId })}
            />
          )}
        </Section>
      )}
    </QueryView>
  );
}

function AreaActions({ area }: { area: AreaWatch }): ReactNode {
  const showToast = useShowToast();
  const { closePanel } = useMapPanels();
  const { isBusy, sendChange } = useWatchActions();
  const [openSheet, setOpenSheet] = useState<'rename' | 'delete' | null>(null);
  const path = `/area-watches/${area.id}`;

  async function renameArea(name: string): Promise<void> {
    await sendChange(path, { method: 'PATCH', body: { name } });
    setOpenSheet(null);
  }

  async function deleteArea(): Promise<void> {
    setOpenSheet(null);
    try {
      await sendChange(path, { method: 'DELETE' });
      showToast({ message: `Deleted ${area.name}.` });
      closePanel();
    } catch (error) {
      showToast({ message: describeError(error) });
    }
  }

  return (
    <Row gap="sm" align="stretch">
      <Button
        icon={Pencil}
        label="Rename"
        variant="secondary"
        onPress={() => setOpenSheet('rename')}
        style={styles.button}
      />
      <Button
        icon={Trash2}
        label="Delete"
        variant="danger"
        isDisabled={isBusy}
        onPress={() => setOpenSheet('delete')}
        style={styles.button}
      />
      {openSheet === 'rename' && (
        <AreaNameSheet
          title="Rename area"
          submitLabel="Save"
          initialName={area.name}
          onSubmit={renameArea}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'delete' && (
        <ConfirmSheet
          title={`Delete ${area.name}?`}
          message="Its alerts stop and its ledger is erased. This can’t be undone."
          confirmLabel="Delete area"
          isDestructive
          onConfirm={() => void deleteArea()}
          onCancel={() => setOpenSheet(null)}
        />
      )}
    </Row>
  );
}

export function AreaWatchPanel({ params }: { params: { areaWatchId: string } }): ReactNode {
  const province = useProvince();
  const units = useAtomValue(unitsAtom);
  const area = useWatches().data?.areas.find(({ id }) => id === params.areaWatchId);
  useRecordOnMap(area?.polygon, {});
  const rights = province.tenureRights.length > 1 && area?.tenureRights.join(' and ');
  return (
    <MapSheet
      eyebrow={joinParts('Watched area', province.name, rights)}
      title={area?.name ?? 'Area'}
      heightFraction={0.48}
    >
      {area ? (
        <>
          <ToolTotals
            totals={[
              { value: formatLargeArea(area.areaHectares, units), label: 'watched' },
              {
                value: formatNumber(area.dueClaimCount),
                label: `${area.dueClaimCount === 1 ? 'claim' : 'claims'} due in ${EXPIRING_SOON_DAYS} days`,
              },
            ]}
          />
          <ProLock feature="open-ground">
            <AreaLedger areaWatchId={area.id} />
          </ProLock>
          <AreaActions area={area} />
        </>
      ) : (
        <StateView
          icon={Pentagon}
          tone="neutral"
          title="This area has been deleted"
          message="It no longer sends alerts."
        />
      )}
    </MapSheet>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
