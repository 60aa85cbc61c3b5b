import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import type { Database } from '../../database/database';
import { listUnresolvedTenureIds } from './unlocated-title-repository';

const MAX_NAMED_TITLE_COUNT = 20;

/** Tells the operator which titles to look up in the registry. Undefined when there is none. */
export async function describeUnlocatedTitles(
  database: Database,
  province: ProvinceCode,
): Promise<string | undefined> {
  const tenureIds = await listUnresolvedTenureIds(database, province);
  if (tenureIds.length === 0) return undefined;
  const namedIds = tenureIds.slice(0, MAX_NAMED_TITLE_COUNT).join(', ');
  return `Titles without a usable polygon (${tenureIds.length}): ${namedIds}. Lapsed ground that they may hold is not announced until the registry corrects them, or you run resolve-title`;
}
