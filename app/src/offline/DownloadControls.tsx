import { useAtomValue, useStore } from 'jotai';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { connectionAtom } from '../state/services';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { ProgressBar } from '../ui/ProgressBar';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { describeStop, formatByteCount } from './describe-download';
import { INITIAL_PROGRESS, pauseDownload, progressAtom, runningDownloadsAtom } from './downloads';
import { useDownloadGate } from './use-download-gate';

interface DownloadControlsProps {
  downloadId: string;
  /** What is downloaded, for screen readers. */
  subject: string;
  /** Absent when the size is not known in advance. */
  totalByteCount?: number;
  onResume(): void;
  onCancel?(): void;
}

function getRunningLabel(isInstalling: boolean, isOnline: boolean): string {
  if (isInstalling) return 'Installing';
  // iOS holds a transfer until there is a connection.
  return isOnline ? 'Downloading' : 'Waiting for a signal';
}

function getHint(isInstalling: boolean, isMetered: boolean): string {
  if (isInstalling) return 'Keep the app open to finish. This step needs no signal.';
  const hint = 'If you leave the app, it carries on or resumes when you’re back.';
  // A transfer that iOS continues for a suspended app cannot be kept off mobile data.
  return isMetered ? hint : `${hint} Stay on Wi-Fi to save mobile data.`;
}

/** The progress of an unfinished download, why it stopped, and its buttons. */
export function DownloadControls({
  downloadId,
  subject,
  totalByteCount,
  onResume,
  onCancel,
}: DownloadControlsProps): ReactNode {
  const store = useStore();
  const { isOnline, isMetered } = useAtomValue(connectionAtom);
  const { requestDownload, mobileDataSheet } = useDownloadGate();
  const isRunning = downloadId in useAtomValue(runningDownloadsAtom);
  const progress = useAtomValue(progressAtom)[downloadId] ?? INITIAL_PROGRESS;
  const { fraction, phase } = progress;
  const isInstalling = isRunning && phase === 'installing';
  const stop = describeStop(progress);
  const isFailure = stop?.isFailure ?? false;
  const activityLabel = isRunning ? getRunningLabel(isInstalling, isOnline) : 'Paused';
  const hasByteCounts = totalByteCount !== undefined && phase === 'downloading';
  const remainingText = hasByteCounts ? formatByteCount((1 - fraction) * totalByteCount) : 'some';

  return (
    <Column gap="md">
      <Column gap="sm">
        <Row justify="space-between" gap="sm" isWrapping>
          <Text variant="caption" weight="semibold" isTabular>
            {isFailure ? 'Failed' : `${activityLabel} · ${Math.floor(100 * fraction)}%`}
          </Text>
          {hasByteCounts && (
            <Text variant="caption" color="textSecondary" isTabular>
              {formatByteCount(fraction * totalByteCount)} of {formatByteCount(totalByteCount)}
            </Text>
          )}
        </Row>
        <ProgressBar
          label={`${subject} download`}
          fraction={fraction}
          color={isRunning ? 'primary' : 'textSecondary'}
        />
        {isRunning && (
          <Text variant="caption" color="textSecondary">
            {getHint(isInstalling, isMetered)}
          </Text>
        )}
      </Column>
      {stop && (
        <Notice tone={isFailure ? 'danger' : 'warning'} title={stop.title} message={stop.message} />
      )}
      <Row gap="sm" isWrapping>
        {isRunning ? (
          <Button
            variant="secondary"
            icon={Pause}
            label="Pause"
            isDisabled={isInstalling}
            style={styles.mainButton}
            onPress={() => void pauseDownload(store, downloadId)}
          />
        ) : (
          <Button
            icon={isFailure ? RotateCw : Play}
            label={isFailure ? 'Try again' : 'Resume'}
            isDisabled={!isOnline}
            style={styles.mainButton}
            onPress={() => requestDownload(remainingText, onResume)}
          />
        )}
        {onCancel && <Button variant="plain" label="Cancel update" onPress={onCancel} />}
      </Row>
      {mobileDataSheet}
    </Column>
  );
}

const styles = StyleSheet.create({ mainButton: { flexGrow: 1 } });
