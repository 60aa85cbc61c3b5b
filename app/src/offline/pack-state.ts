import { boundsSchema } from '@mining-claims/core/geometry/types';
import { packFileSchema, type PackFileInfo } from '@mining-claims/core/packs/manifest';
import type { Pack } from '@mining-claims/core/packs/pack';
import {
  provinceCodeSchema,
  type ProvinceCode,
} from '@mining-claims/core/provinces/province-config';
import { atom } from 'jotai';
import { z } from 'zod';
import { entitlementAtom } from '../account/entitlement';
import { createPersistedAtom } from '../state/persisted-atom';
import { currentProvinceAtom } from '../state/province';

const packFilesSchema = z.object({ tenure: packFileSchema, geology: packFileSchema });
const filesByProvinceSchema = z.partialRecord(provinceCodeSchema, packFilesSchema);

/** Verified files only. Writing this record is what replaces a pack. */
export const installedPacksAtom = createPersistedAtom('installed-packs', filesByProvinceSchema, {});

/** The files that an unfinished download is to install. Some may be installed already. */
export const pendingPacksAtom = createPersistedAtom('pending-packs', filesByProvinceSchema, {});

export interface OpenPack {
  pack: Pack;
  close(): Promise<void>;
}

/** An installed pack that is absent here could not be opened. */
export const openPacksAtom = atom<Partial<Record<ProvinceCode, OpenPack>>>({});

/** Downloads stay readable while Pro is unverified. They are kept, unread, after it has lapsed. */
export const canReadPacksAtom = atom((get) => get(entitlementAtom) !== 'free');

export const readablePacksAtom = atom((get) => (get(canReadPacksAtom) ? get(openPacksAtom) : {}));

/** The date of the claims in the current province's readable pack. */
export const packDateAtom = atom((get) => {
  const province = get(currentProvinceAtom);
  return province === null ? undefined : get(readablePacksAtom)[province]?.pack.tenure.dataDate;
});

const lidarAreaSchema = z.object({
  id: z.string(),
  province: provinceCodeSchema,
  name: z.string(),
  bounds: boundsSchema,
  /** The template of the server's images. Null when only Mapbox's maps are taken. */
  tilePath: z.string().nullable(),
  /** How many of the area's images, in the order of `listLidarTiles`, are on the phone. */
  savedTileCount: z.int(),
  tileByteCount: z.int(),
  includesBaseMaps: z.boolean(),
  baseMapByteCount: z.number(),
  isReady: z.boolean(),
});
export type LidarArea = z.infer<typeof lidarAreaSchema>;

export const lidarAreasAtom = createPersistedAtom('lidar-areas', z.array(lidarAreaSchema), []);

export function getPackFileName({ kind, id }: PackFileInfo): string {
  return `${kind}-${id}.sqlite`;
}

export function omitKey<Values extends object>(values: Values, key: string): Values {
  return Object.fromEntries(Object.entries(values).filter(([name]) => name !== key)) as Values;
}
