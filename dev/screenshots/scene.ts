import type { LatLon } from '@mining-claims/core/geometry/types';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import type { Page } from 'playwright-core';
import type { TemporaryBackend } from '../server/create-temporary-backend';

export interface SceneContext {
  page: Page;
  /** Holds the sample data. Scenes share it, each with a new user. */
  backend: TemporaryBackend;
  /** Empty when the scene is signed out. */
  userId: string;
  /** Presses the topmost visible control that has this accessible name. A string may be a part of it. */
  press(name: string | RegExp): Promise<void>;
  /** Types into the field that has this label. */
  fill(label: string, text: string): Promise<void>;
  moveMap(centre: LatLon, zoom: number): Promise<void>;
  pressMap(point: LatLon): Promise<void>;
  longPressMap(point: LatLon): Promise<void>;
  /** Cuts or restores the network, for the app and for the map's tiles. */
  setOnline(isOnline: boolean): Promise<void>;
  /** Saves the current screen as `name`, in every variant. */
  capture(name: string): Promise<void>;
}

/** A path through the app that captures one or more screens. Files in `scenes/` export `scenes`. */
export interface Scene {
  name: string;
  /** Signed out by default. */
  user?: 'free' | 'pro';
  /** Ontario by default, with the map on a mining district. Null is a first launch. */
  province?: ProvinceCode | null;
  /** Runs before the app starts: seeds rows, or intercepts requests with `page.route`. */
  prepare?(context: SceneContext): Promise<void>;
  run(context: SceneContext): Promise<void>;
}
