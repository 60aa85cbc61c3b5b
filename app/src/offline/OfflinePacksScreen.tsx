import { countInstalledBytes, sumByteCounts } from '@mining-claims/core/packs/manifest';
import { PROVINCE_CODES, type ProvinceCode } from '@mining-claims/core/provinces/province-config';
import { PROVINCES } from '@mining-claims/core/provinces/provinces';
import { useAtomValue } from 'jotai';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import useSWR from 'swr';
import { entitlementAtom } from '../account/entitlement';
import { ProLock } from '../account/ProLock';
import { useProGate } from '../account/use-pro-gate';
import { describeError } from '../api/describe-error';
import { useMapPanels } from '../map/map-panels';
import { useProvince } from '../state/province';
import { useIsOnline, useServices } from '../state/services';
import { Section, SectionTitle } from '../ui/Card';
import { ListRow, ValueRow } from '../ui/ListRow';
import { Footnote, Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { Column } from '../ui/Stack';
import { formatByteCount } from './describe-download';
import { LidarAreaCard } from './LidarAreaCard';
import { installedPacksAtom, lidarAreasAtom, pendingPacksAtom } from './pack-state';
import { ProvincePackCard } from './ProvincePackCard';
import { usePackManifests } from './use-pack-manifests';

function StatusNotice({ error, onRetry }: { error: unknown; onRetry(): void }): ReactNode {
  const isOnline = useIsOnline();
  const runWithPro = useProGate();
  if (useAtomValue(entitlementAtom) === 'free')
    return (
      <Notice
        icon={Lock}
        title="Packs need Pro"
        message="Your downloads are kept, and work again with Pro."
        action={{ label: 'See Pro', onPress: () => runWithPro('offline', () => {}) }}
      />
    );
  if (!isOnline)
    return (
      <Notice
        icon={CloudOff}
        tone="neutral"
        title="You’re offline"
        message="Packs on this phone still work. Downloads and updates need a connection."
      />
    );
  if (!error) return null;
  return (
    <Notice
      title="Couldn’t check for packs"
      message={describeError(error)}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}

function LidarAreas(): ReactNode {
  const areas = useAtomValue(lidarAreasAtom);
  const runWithPro = useProGate();
  const { openPanel } = useMapPanels();
  return (
    <Column gap="sm">
      <SectionTitle>LiDAR areas</SectionTitle>
      {areas.map((area) => (
        <LidarAreaCard key={area.id} area={area} />
      ))}
      <Section>
        <ListRow
          icon={Plus}
          title="Add a LiDAR area"
          subtitle="Bare-earth relief shows old shafts and trenches under the trees"
          onPress={() => runWithPro('offline', () => openPanel('LidarArea', undefined))}
        />
      </Section>
    </Column>
  );
}

function StorageSection(): ReactNode {
  const { packStorage } = useServices();
  const packFiles = Object.values(useAtomValue(installedPacksAtom)).flatMap((files) =>
    Object.values(files),
  );
  const areaByteCounts = useAtomValue(lidarAreasAtom)
    .filter(({ isReady }) => isReady)
    .map((area) => area.tileByteCount + area.baseMapByteCount);
  const usedByteCount = countInstalledBytes(packFiles) + sumByteCounts(areaByteCounts);
  const { data: freeByteCount } = useSWR('free-space', () => packStorage.getFreeByteCount(), {
    refreshInterval: 3000,
    refreshWhenOffline: true,
  });
  return (
    <Section title="Storage">
      <ValueRow label="Used by packs" value={formatByteCount(usedByteCount)} />
      <ValueRow
        label="Free on this phone"
        value={freeByteCount === undefined ? '–' : formatByteCount(freeByteCount)}
      />
    </Section>
  );
}

export function OfflinePacksScreen(): ReactNode {
  const province = useProvince();
  const { data: manifests, error, isLoading, mutate } = usePackManifests();
  const downloadCount = [
    ...Object.keys(useAtomValue(installedPacksAtom)),
    ...Object.keys(useAtomValue(pendingPacksAtom)),
    ...useAtomValue(lidarAreasAtom),
  ].length;

  const renderCard = (code: ProvinceCode): ReactNode => (
    <ProvincePackCard
      key={code}
      province={PROVINCES[code]}
      manifest={manifests?.[code]}
      isLoading={isLoading}
      isCurrent={code === province.code}
    />
  );
  const content = (
    <>
      <StatusNotice error={error} onRetry={() => void mutate()} />
      <Column gap="sm">
        {renderCard(province.code)}
        <Footnote>
          Map, claims, geology and search work with no signal. Geophysics needs a connection.
        </Footnote>
      </Column>
      <LidarAreas />
      <StorageSection />
      <Column gap="sm">
        <SectionTitle>Other provinces</SectionTitle>
        {PROVINCE_CODES.filter((code) => code !== province.code).map(renderCard)}
      </Column>
    </>
  );
  // Whoever has a download can see and delete it, with or without Pro.
  return (
    <Screen title="Offline packs" onRefresh={() => mutate()}>
      {downloadCount > 0 ? content : <ProLock feature="offline">{content}</ProLock>}
    </Screen>
  );
}
