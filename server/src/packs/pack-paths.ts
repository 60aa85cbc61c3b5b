import path from 'node:path';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';

/** Whoever writes or removes a file in the province's directory holds this advisory lock. */
export function getPackLockName(province: ProvinceCode): string {
  return `packs/${province}`;
}

export function getPackDirectory(dataDirectory: string, province: ProvinceCode): string {
  return path.resolve(dataDirectory, 'packs', province);
}

export function getPackFileName(fileId: string): string {
  return `${fileId}.sqlite.gz`;
}
