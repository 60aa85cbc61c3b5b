import { useState } from 'react';
import { z } from 'zod';
import type { RequestOptions } from '../../api/api-client';
import { describeError } from '../../api/describe-error';
import { useApi } from '../../api/use-api';
import { useShowToast } from '../../ui/Toast';
import { useAlertPermissions, type AlertChannel } from '../use-alert-permissions';
import { useRefreshAlertQueries } from '../use-alert-query';

export interface WatchActions {
  isBusy: boolean;
  /** Sends a change of the watches, and then reloads them. Rejects when the change fails. */
  sendChange(path: string, options: RequestOptions): Promise<void>;
  /** Asks for the `channels` that a new watch uses, then shows `message` and which of them are off. */
  announceWatch(message: string, channels: AlertChannel[]): Promise<void>;
}

function describeChannelsOff(channels: AlertChannel[]): string {
  if (channels.length > 1) return ' Notifications and calendar events are off.';
  if (channels[0] === 'push') return ' Notifications are off: alerts show only in the app.';
  return channels[0] === 'calendar' ? ' Calendar events are off.' : '';
}

export function describeWatchError(error: unknown, limitText: string): string {
  return describeError(error, {
    watch_limit: `You can watch up to ${limitText}. Remove some first.`,
    claim_not_found: 'The registry no longer lists this.',
    area_not_found: 'This area has been deleted.',
  });
}

export function useWatchActions(): WatchActions {
  const api = useApi();
  const showToast = useShowToast();
  const refreshQueries = useRefreshAlertQueries();
  const { requestPermissions } = useAlertPermissions();
  const [isBusy, setIsBusy] = useState(false);
  return {
    isBusy,

    async sendChange(path, options) {
      setIsBusy(true);
      try {
        await api.request(path, z.null(), options);
        await refreshQueries();
      } finally {
        setIsBusy(false);
      }
    },

    async announceWatch(message, channels) {
      const channelsOff = await requestPermissions(channels).catch(() => channels);
      showToast({ message: message + describeChannelsOff(channelsOff) });
    },
  };
}
