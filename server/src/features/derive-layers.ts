import { findLayer } from '@mining-claims/core/layers/catalog';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import { getProvinceDate } from '@mining-claims/core/provinces/provinces';
import type { Dependencies } from '../dependencies';
import { withImportSession, type ImportSession } from '../import/import-session';
import { findLayerVersion, listLayerVersions } from '../import/layer-versions';
import { isSourceDue } from '../import/source-refresh';
import { getErrorMessage } from '../sources/source-error';
import { commitStagedLayer, getLayerKey } from './commit-staged-layer';
import type { Derivation } from './derived/derivation';
import { getLastOpenedCellId } from './derived/derived-layer-repository';
import { EXPIRED_CLAIMS } from './derived/expired-claims';
import { AVAILABLE_GROUND, HELD_TENURE } from './derived/ground-layers';
import { GOLD_DEPOSITS, MINES } from './derived/occurrence-copies';
import {
  countStagedFeatures,
  dissolveStagedGeometries,
  stageFeatures,
} from './feature-staging-repository';

type DeriveDependencies = Pick<Dependencies, 'database' | 'clock' | 'logger' | 'settings'>;

export const DERIVATIONS = [AVAILABLE_GROUND, HELD_TENURE, EXPIRED_CLAIMS, MINES, GOLD_DEPOSITS];

async function deriveLayer(
  { database, clock }: DeriveDependencies,
  session: ImportSession,
  province: ProvinceCode,
  derivation: Derivation,
): Promise<void> {
  const { layerId, optionalLayerIds = [] } = derivation;
  const updatedAt = clock.getNow();
  const today = getProvinceDate(province, updatedAt);
  // The session's connection is busy with COPY while the features are generated, so they read from the pool.
  const context = { database, province, today };

  const requiredLayerIds = derivation.listRequiredLayerIds(province);
  const inputs = await listLayerVersions(database, province, [
    ...requiredLayerIds,
    ...optionalLayerIds,
  ]);
  const isComplete = requiredLayerIds.every((id) => inputs.some((input) => input.layerId === id));
  if (!isComplete && !(await findLayerVersion(database, province, layerId))) return;

  const fingerprint = JSON.stringify([
    isComplete,
    inputs.map((input) => [input.layerId, input.dataVersion]),
    derivation.isDaily && [today, await getLastOpenedCellId(context)],
  ]);
  const run = { province, layerId, fingerprint, importDate: today, updatedAt };
  if (
    !(await isSourceDue(database, { sourceId: getLayerKey(run), fingerprint, importDate: today }))
  )
    return;

  await stageFeatures(session, isComplete ? derivation.generateFeatures(context) : []);
  if (derivation.needsDissolving) await dissolveStagedGeometries(session.database);
  await commitStagedLayer(session.database, run, await countStagedFeatures(session.database));
}

/** Recomputes each derived layer whose inputs changed. One layer's failure does not stop the others. */
export async function deriveLayers(
  dependencies: DeriveDependencies,
  province: ProvinceCode,
): Promise<void> {
  const failures: string[] = [];
  for (const derivation of DERIVATIONS) {
    const { layerId } = derivation;
    if (!findLayer(province, layerId)) continue;
    await withImportSession(dependencies, getLayerKey({ province, layerId }), (session) =>
      deriveLayer(dependencies, session, province, derivation),
    ).catch((error: unknown) => failures.push(`${layerId}: ${getErrorMessage(error)}`));
  }
  if (failures.length > 0) throw new Error(`Cannot derive ${failures.join('; ')}`);
}
