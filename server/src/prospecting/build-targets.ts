import { FACTOR_IDS, listFactorLayerIds } from '@mining-claims/core/assessment/factors';
import { PROSPECTING_RULES } from '@mining-claims/core/prospecting/prospecting-rules';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import { getProvinceDate } from '@mining-claims/core/provinces/provinces';
import { hasTargets, TARGET_LAYER_ID } from '@mining-claims/core/targets/target';
import { findTargetFeatures } from '@mining-claims/core/targets/target-features';
import type { Dependencies } from '../dependencies';
import { commitStagedLayer, getLayerKey } from '../features/commit-staged-layer';
import { stageFeatures } from '../features/feature-staging-repository';
import { withImportSession } from '../import/import-session';
import { listLayerVersions } from '../import/layer-versions';
import { isSourceDue } from '../import/source-refresh';
import { analyzeFeatures, readSourceFeatures } from './target-repository';

/** Increase it when the scoring changes, so that the stored targets are rebuilt. */
const SCORING_VERSION = 2;

/**
 * Rebuilds the target layer when one of its sources has changed. Tenure is not a source: whether a
 * target is open is checked when it is listed.
 */
export async function buildTargets(
  dependencies: Pick<Dependencies, 'database' | 'clock' | 'logger' | 'settings'>,
  province: ProvinceCode,
): Promise<void> {
  if (!hasTargets(province)) return;
  const { database, clock } = dependencies;
  const layerKey = getLayerKey({ province, layerId: TARGET_LAYER_ID });
  const sourceLayerIds = FACTOR_IDS.flatMap((factorId) => listFactorLayerIds(province, factorId));
  const { rockFavourability } = PROSPECTING_RULES[province];

  await withImportSession(dependencies, layerKey, async (session) => {
    const versions = await listLayerVersions(database, province, sourceLayerIds);
    if (versions.length === 0) return;
    const updatedAt = clock.getNow();
    const importDate = getProvinceDate(province, updatedAt);
    const fingerprint = JSON.stringify([
      SCORING_VERSION,
      rockFavourability,
      versions.map(({ layerId, dataVersion }) => [layerId, dataVersion]),
    ]);
    if (!(await isSourceDue(database, { sourceId: layerKey, fingerprint, importDate }))) return;

    const sources = await readSourceFeatures(database, province, Object.keys(rockFavourability));
    const targets = findTargetFeatures(province, sources);
    await stageFeatures(session, targets);
    await commitStagedLayer(
      session.database,
      { province, layerId: TARGET_LAYER_ID, fingerprint, importDate, updatedAt },
      targets.length,
    );
    await analyzeFeatures(session.database);
  });
}
