import {
  countDownloadBytes,
  countInstalledBytes,
  type AnyPackManifest,
  type PackFiles,
} from '@mining-claims/core/packs/manifest';
import { PACK_FORMAT_VERSION } from '@mining-claims/core/packs/pack-format';
import Download from 'lucide-react-native/icons/download';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useIsOnline } from '../state/services';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { formatByteCount } from './describe-download';
import { listMissingFiles } from './province-download';
import { useDownloadGate } from './use-download-gate';

interface PackOfferProps {
  provinceName: string;
  manifest: AnyPackManifest;
  /** The pack that is installed and open. */
  usableFiles: PackFiles | undefined;
  isPrimary: boolean;
  onDownload(files: PackFiles): void;
}

/** The first choice is the one to take. Newer claims never require newer geology. */
function listChoices(
  provinceName: string,
  latestFiles: PackFiles,
  usableFiles: PackFiles | undefined,
): { label: string; files: PackFiles }[] {
  if (!usableFiles) return [{ label: `Download ${provinceName}`, files: latestFiles }];
  const hasNewClaims = latestFiles.tenure.id !== usableFiles.tenure.id;
  const hasNewGeology = latestFiles.geology.id !== usableFiles.geology.id;
  const claimFiles = { ...usableFiles, tenure: latestFiles.tenure };
  return [
    ...(hasNewClaims ? [{ label: 'Update claims', files: claimFiles }] : []),
    ...(hasNewGeology
      ? [{ label: hasNewClaims ? 'Update all' : 'Update geology', files: latestFiles }]
      : []),
  ];
}

/** What the server has for a province that the phone does not. */
export function PackOffer({
  provinceName,
  manifest,
  usableFiles,
  isPrimary,
  onDownload,
}: PackOfferProps): ReactNode {
  const isOnline = useIsOnline();
  const { requestDownload, mobileDataSheet } = useDownloadGate();
  if (manifest.formatVersion > PACK_FORMAT_VERSION)
    return (
      <Notice
        title="Update the app"
        message="The latest pack is in a newer format than this version of the app can read."
      />
    );
  const latestFiles = 'files' in manifest ? manifest.files : null;
  if (!latestFiles)
    return (
      <Text variant="caption" color="textSecondary">
        No pack is on offer yet. Check again tomorrow.
      </Text>
    );

  const choices = listChoices(provinceName, latestFiles, usableFiles);
  if (choices.length === 0) return null;
  return (
    <Column gap="sm">
      {choices.map(({ label, files }, index) => {
        const sizeText = formatByteCount(countDownloadBytes(listMissingFiles(files, usableFiles)));
        return (
          <Button
            key={label}
            variant={isPrimary && index === 0 ? 'primary' : 'secondary'}
            icon={usableFiles ? RefreshCw : Download}
            label={usableFiles ? `${label} · ${sizeText}` : label}
            isDisabled={!isOnline}
            onPress={() => requestDownload(sizeText, () => onDownload(files))}
          />
        );
      })}
      {!usableFiles && (
        <Text variant="caption" color="textSecondary" align="center">
          {formatByteCount(countDownloadBytes(Object.values(latestFiles)))} download ·{' '}
          {formatByteCount(countInstalledBytes(Object.values(latestFiles)))} installed
        </Text>
      )}
      {mobileDataSheet}
    </Column>
  );
}
