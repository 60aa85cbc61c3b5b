import { useAtomValue, useStore } from 'jotai';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../state/services';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { ProgressBar } from '../ui/ProgressBar';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { describeStop, formatByteCount } from './describe-download';
import { pauseDownload, progressAtom, runningDownloadsAtom } from './downloads';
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

function getStateLabel(isRunning: boolean, isFailure: boolean, fraction: number): string {
  if (isRunning) return fraction < 1 ? 'Downloading' : 'Checking';
  return isFailure ? 'Failed' : 'Paused';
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
  const isOnline = useIsOnline();
  const { requestDownload, mobileDataSheet } = useDownloadGate();
  const isRunning = downloadId in useAtomValue(runningDownloadsAtom);
  const progress = useAtomValue(progressAtom)[downloadId] ?? { fraction: 0, stopReason: null };
  const { fraction } = progress;
  const stop = describeStop(progress);
  const isFailure = stop?.isFailure ?? false;
  const remainingText =
    totalByteCount === undefined ? 'some' : formatByteCount((1 - fraction) * totalByteCount);

  return (
    <Column gap="md">
      <Column gap="sm">
        <Row justify="space-between" gap="sm" isWrapping>
          <Text variant="caption" weight="semibold" isTabular>
            {getStateLabel(isRunning, isFailure, fraction)} · {Math.floor(100 * fraction)}%
          </Text>
          {totalByteCount !== undefined && (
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
            Keep the app open until it finishes.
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
