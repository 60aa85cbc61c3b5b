import {
  countDownloadBytes,
  countInstalledBytes,
  type AnyPackManifest,
  type PackFiles,
} from '@mining-claims/core/packs/manifest';
import type { ProvinceConfig } from '@mining-claims/core/provinces/province-config';
import {
  countDaysBetween,
  formatDate,
  type CalendarDate,
} from '@mining-claims/core/time/calendar-date';
import { useAtomValue, useStore } from 'jotai';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useToday } from '../state/use-today';
import { Card } from '../ui/Card';
import { IconWell } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { SkeletonBlock } from '../ui/Skeleton';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { TOUCH_TARGET } from '../ui/theme';
import { DeleteButton } from './DeleteButton';
import { formatByteCount } from './describe-download';
import { DownloadControls } from './DownloadControls';
import {
  canReadPacksAtom,
  installedPacksAtom,
  openPacksAtom,
  pendingPacksAtom,
} from './pack-state';
import { PackOffer } from './PackOffer';
import {
  cancelPackDownload,
  deletePack,
  listMissingFiles,
  startPackDownload,
} from './province-download';

/** From this age, the card warns that ground may have been staked since. */
const STALE_AFTER_DAYS = 3;

interface ProvincePackCardProps {
  province: ProvinceConfig;
  manifest: AnyPackManifest | undefined;
  isLoading: boolean;
  isCurrent: boolean;
}

function Fact({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Column style={styles.fact}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text weight="semibold" isTabular>
        {value}
      </Text>
    </Column>
  );
}

function PackFacts({ files, today }: { files: PackFiles; today: CalendarDate }): ReactNode {
  const ageDays = countDaysBetween(files.tenure.dataDate, today);
  return (
    <>
      <Row gap="md" align="flex-start" isWrapping>
        <Fact label="Claims" value={formatDate(files.tenure.dataDate)} />
        <Fact label="Geology" value={formatDate(files.geology.dataDate)} />
      </Row>
      {ageDays >= STALE_AFTER_DAYS && (
        <Notice
          message={`These claims are ${ageDays} days old. Ground may have been staked since.`}
        />
      )}
    </>
  );
}

/** A resumed download takes the newest claims, and the newest geology unless it was leaving that out. */
function getResumedFiles(
  pendingFiles: PackFiles,
  latestFiles: PackFiles | null,
  usableFiles: PackFiles | undefined,
): PackFiles {
  if (!latestFiles) return pendingFiles;
  const keepsGeology = pendingFiles.geology.id === usableFiles?.geology.id;
  return keepsGeology ? { ...pendingFiles, tenure: latestFiles.tenure } : latestFiles;
}

export function ProvincePackCard({
  province: { code, name },
  manifest,
  isLoading,
  isCurrent,
}: ProvincePackCardProps): ReactNode {
  const store = useStore();
  const today = useToday(code);
  const canReadPacks = useAtomValue(canReadPacksAtom);
  const installedFiles = useAtomValue(installedPacksAtom)[code];
  const pendingFiles = useAtomValue(pendingPacksAtom)[code];
  const usableFiles = useAtomValue(openPacksAtom)[code] && installedFiles;
  const latestFiles = manifest && 'files' in manifest ? manifest.files : null;
  const isReady = usableFiles !== undefined && canReadPacks;

  function describeState(): string {
    if (isReady) return 'Ready offline';
    if (usableFiles) return 'Needs Pro';
    if (installedFiles) return 'Can’t be opened';
    if (pendingFiles) return 'Not ready yet';
    return latestFiles
      ? `Claims from ${formatDate(latestFiles.tenure.dataDate)}`
      : 'Not downloaded';
  }

  return (
    <Card>
      <Row gap="md">
        <IconWell icon={isReady ? CircleCheck : MapIcon} tone={isReady ? 'primary' : 'neutral'} />
        <Column isFlexible>
          <Text role="heading" variant="headline">
            {name}
          </Text>
          <Row isWrapping>
            <Text variant="caption" color={isReady ? 'primary' : 'textSecondary'}>
              {describeState()}
            </Text>
            {usableFiles && (
              <Text variant="caption" color="textSecondary">
                {` · ${formatByteCount(countInstalledBytes(Object.values(usableFiles)))}`}
              </Text>
            )}
          </Row>
        </Column>
        {(installedFiles ?? pendingFiles) && (
          <DeleteButton subject={`${name} pack`} onDelete={() => deletePack(store, code)} />
        )}
      </Row>
      {usableFiles && <PackFacts files={usableFiles} today={today} />}
      {installedFiles && !usableFiles && !pendingFiles && (
        <Notice
          tone="danger"
          message="This pack is damaged, or was made for another version of the app. Download it again."
        />
      )}
      {pendingFiles && (
        <DownloadControls
          downloadId={code}
          subject={name}
          totalByteCount={countDownloadBytes(listMissingFiles(pendingFiles, usableFiles))}
          onResume={() =>
            startPackDownload(store, code, getResumedFiles(pendingFiles, latestFiles, usableFiles))
          }
          onCancel={usableFiles && (() => void cancelPackDownload(store, code))}
        />
      )}
      {!pendingFiles && manifest && (
        <PackOffer
          provinceName={name}
          manifest={manifest}
          usableFiles={usableFiles}
          isPrimary={isCurrent}
          onDownload={(files) => startPackDownload(store, code, files)}
        />
      )}
      {isLoading && !pendingFiles && !usableFiles && <SkeletonBlock height={TOUCH_TARGET} />}
    </Card>
  );
}

const styles = StyleSheet.create({ fact: { flexGrow: 1 } });
