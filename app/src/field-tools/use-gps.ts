import { useIsFocused } from '@react-navigation/native';
import { atom, useAtom } from 'jotai';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import type { GpsPosition } from '../platform/location';
import { useServices } from '../state/services';

/** The user's position while the map is on screen. Null at other times, and without a fix. */
export const gpsPositionAtom = atom<GpsPosition | null>(null);

/** `unavailable` is permission with location services turned off. */
export type GpsState = 'off' | 'denied' | 'unavailable' | 'on';

export interface Gps {
  state: GpsState;
  position: GpsPosition | null;
  headingDegrees: number | null;
  /** Asks for permission if needed. Resolves to true when it is granted. */
  start(): Promise<boolean>;
}

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Returns an effect cleanup for a subscription that may still be starting. */
function stopWhenStarted(subscription: Promise<() => void>, onError: () => void): () => void {
  const started = subscription.catch(onError);
  return () => void started.then((stop) => stop?.());
}

/** Reads the location only while the calling screen is in front, and the compass only if `needsHeading`. */
export function useGps(needsHeading: boolean): Gps {
  const { location } = useServices();
  const isInForeground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState !== 'background',
  );
  const isOnScreen = useIsFocused() && isInForeground;
  const [state, setState] = useState<GpsState>('off');
  const [position, setPosition] = useAtom(gpsPositionAtom);
  const [headingDegrees, setHeadingDegrees] = useState<number | null>(null);
  const isWatching = isOnScreen && state === 'on';

  useEffect(() => {
    // The permission may have changed in the phone's settings or on another screen.
    if (isOnScreen)
      void location
        .getPermission()
        .then((permission) => setState(permission === 'granted' ? 'on' : 'off'));
  }, [isOnScreen, location]);

  useEffect(() => {
    if (!isWatching) return;
    const stop = stopWhenStarted(location.watchPosition(setPosition), () =>
      setState('unavailable'),
    );
    return () => {
      stop();
      setPosition(null);
    };
  }, [isWatching, location, setPosition]);

  useEffect(() => {
    if (isWatching && needsHeading)
      return stopWhenStarted(location.watchHeading(setHeadingDegrees), () =>
        setHeadingDegrees(null),
      );
  }, [isWatching, needsHeading, location]);

  return {
    state,
    position,
    headingDegrees,
    async start() {
      const isGranted = (await location.requestPermission()) === 'granted';
      setState(isGranted ? 'on' : 'denied');
      return isGranted;
    },
  };
}
