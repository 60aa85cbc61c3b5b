import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { GpsPosition } from '../platform/location';
import { useServices } from '../state/services';

export type LocationProblem = 'denied' | 'unavailable';

export interface UserPosition {
  position: GpsPosition | null;
  isLocating: boolean;
  /** Why the last `requestPosition` gave no position. */
  problem: LocationProblem | null;
  /** Asks for the permission if needed, and gets a new fix. */
  requestPosition(): Promise<GpsPosition | null>;
}

/** Gets one fix whenever the screen gains focus, provided that location is already permitted. */
export function useUserPosition(): UserPosition {
  const { location } = useServices();
  const [position, setPosition] = useState<GpsPosition | null>(null);
  const [problem, setProblem] = useState<LocationProblem | null>(null);
  const [isLocating, setIsLocating] = useState(false);

  useFocusEffect(
    useCallback(() => {
      location
        .getPermission()
        .then((permission) => (permission === 'granted' ? location.getCurrentPosition() : null))
        .then(setPosition, () => setPosition(null));
    }, [location]),
  );

  async function requestPosition(): Promise<GpsPosition | null> {
    setProblem(null);
    setIsLocating(true);
    try {
      const isGranted = (await location.requestPermission()) === 'granted';
      const currentPosition = isGranted ? await location.getCurrentPosition() : null;
      setPosition(currentPosition);
      if (!isGranted) setProblem('denied');
      return currentPosition;
    } catch {
      setProblem('unavailable');
      return null;
    } finally {
      setIsLocating(false);
    }
  }

  return { position, isLocating, problem, requestPosition };
}
