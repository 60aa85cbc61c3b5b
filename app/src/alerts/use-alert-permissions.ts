import useSWR from 'swr';
import type { PermissionStatus } from '../platform/location';
import { useServices } from '../state/services';

/** The services that a watch uses, and works without. */
export type AlertChannel = 'push' | 'calendar';
export type AlertPermissions = Record<AlertChannel, PermissionStatus>;

export interface AlertPermissionControl {
  /** Undefined until they have been read. */
  permissions: AlertPermissions | undefined;
  reloadPermissions(): Promise<unknown>;
  /** Shows the prompts that have not been answered. Resolves to the `channels` that are still off. */
  requestPermissions(channels: AlertChannel[]): Promise<AlertChannel[]>;
  /** Prompts for `channel`, or opens the phone's settings where the prompt is refused. */
  turnOnChannel(channel: AlertChannel): Promise<void>;
}

/** Reads the permissions again whenever the app returns from the phone's settings. */
export function useAlertPermissions(): AlertPermissionControl {
  const services = useServices();
  const { data, mutate } = useSWR(
    'alert-permissions',
    async (): Promise<AlertPermissions> => ({
      push: await services.push.getPermission(),
      calendar: await services.calendar.getPermission(),
    }),
    { dedupingInterval: 0, focusThrottleInterval: 0 },
  );

  return {
    permissions: data,
    reloadPermissions: mutate,

    async requestPermissions(channels) {
      for (const channel of channels)
        if ((await services[channel].getPermission()) === 'undetermined')
          await services[channel].requestPermission();
      const permissions = await mutate();
      return channels.filter((channel) => permissions?.[channel] !== 'granted');
    },

    async turnOnChannel(channel) {
      const status = await services[channel].requestPermission();
      await mutate();
      if (status !== 'granted' && data?.[channel] === 'denied')
        await services.system.openAppSettings();
    },
  };
}
