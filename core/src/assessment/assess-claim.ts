import { ApiError } from '../api/api-error';
import type { ClaimRecord } from '../claims/claim';
import type { FeatureRecord } from '../features/feature';
import type { GeodataStore } from '../geodata/geodata-store';
import { expandBounds, getBounds } from '../geometry/bounds';
import { PROSPECTING_RULES } from '../prospecting/prospecting-rules';
import type { ProvinceCode } from '../provinces/province-config';
import { compareText } from '../search/rank-candidates';
import type { Assessment, Evidence, Factor } from './assessment';
import { FACTOR_IDS, FACTORS, listFactorLayerIds, type FactorId } from './factors';
import { measureFromArea } from './measure-from-area';
import { measureRockShares } from './measure-rock-shares';
import { getSiteWeight, normalizeFactors, SEARCH_RADIUS_METRES } from './normalize-factors';

const MAX_EVIDENCE_COUNT = 25;

/** Returns the features within the search radius of `claim`, nearest first. */
function listEvidence(claim: ClaimRecord, features: FeatureRecord[]): Evidence[] {
  return features
    .map(({ layerId, id, name, category, commodities, value, attributes, geometry }) => ({
      layerId,
      id,
      name,
      category,
      commodities,
      value,
      survey: attributes.SURVEY ?? null,
      ...measureFromArea(claim.geometry, geometry),
    }))
    .filter(({ distanceMetres }) => distanceMetres <= SEARCH_RADIUS_METRES)
    .sort(
      (a, b) =>
        a.distanceMetres - b.distanceMetres ||
        compareText(`${a.layerId}/${a.id}`, `${b.layerId}/${b.id}`),
    );
}

function sumSiteWeights(sites: Evidence[]): number {
  return sites.reduce((sum, site) => sum + getSiteWeight(site.distanceMetres, site.commodities), 0);
}

/** Says why a factor has no feature. Only an inventory of the whole province can show that there is none. */
function getEmptyCoverage(
  province: ProvinceCode,
  factorId: FactorId,
  loadedLayerIds: string[],
): Factor['coverage'] {
  const layerIds = listFactorLayerIds(province, factorId).filter((id) =>
    loadedLayerIds.includes(id),
  );
  if (layerIds.length === 0) return 'not-loaded';
  const { localSurveyLayerIds } = PROSPECTING_RULES[province];
  const isInventory = factorId !== 'geochemistry' && factorId !== 'bedrock';
  return isInventory && layerIds.some((id) => !localSurveyLayerIds.includes(id))
    ? 'measured'
    : 'not-surveyed';
}

/** Scores a title from 0 to 100. Throws an `ApiError` with status 404 for an unknown `tenureId`. */
export async function assessClaim(store: GeodataStore, tenureId: string): Promise<Assessment> {
  const { province } = store;
  const claim = await store.findClaim(tenureId);
  if (!claim)
    throw new ApiError(404, 'claim_not_found', `No claim has tenureId ${tenureId} in ${province}`);

  const claimBounds = getBounds(claim.geometry);
  const searchBounds = expandBounds(claimBounds, SEARCH_RADIUS_METRES);
  const listNearby = (factorId: FactorId): Promise<FeatureRecord[]> =>
    store.listFeatures(listFactorLayerIds(province, factorId), searchBounds);
  const [loadedLayerIds, occurrences, samples, faults, workings, units] = await Promise.all([
    store.listLoadedLayerIds(),
    listNearby('occurrences'),
    listNearby('geochemistry'),
    listNearby('faults'),
    listNearby('workings'),
    store.listFeatures(listFactorLayerIds(province, 'bedrock'), claimBounds),
  ]);

  const evidence: Record<FactorId, Evidence[]> = {
    occurrences: listEvidence(claim, occurrences),
    geochemistry: listEvidence(claim, samples)
      .filter(({ value }) => value !== null)
      .sort((a, b) => Number(b.value) - Number(a.value) || a.distanceMetres - b.distanceMetres),
    faults: listEvidence(claim, faults),
    bedrock: [],
    workings: listEvidence(claim, workings),
  };
  const rockShares = measureRockShares(claim, units);
  const fractions = normalizeFactors({
    occurrenceWeight: sumSiteWeights(evidence.occurrences),
    workingWeight: sumSiteWeights(evidence.workings),
    highestGoldPercentile: evidence.geochemistry[0]?.value ?? 0,
    faultDistanceMetres: evidence.faults[0]?.distanceMetres ?? Infinity,
    rockFavourability: rockShares.reduce((sum, rock) => sum + rock.share * rock.favourability, 0),
  });

  const factors = FACTOR_IDS.map((id): Factor => {
    const featureCount = id === 'bedrock' ? rockShares.length : evidence[id].length;
    return {
      id,
      points: Math.round(fractions[id] * FACTORS[id].maxPoints),
      coverage: featureCount > 0 ? 'measured' : getEmptyCoverage(province, id, loadedLayerIds),
      featureCount,
      evidence: evidence[id].slice(0, MAX_EVIDENCE_COUNT),
      rockShares: id === 'bedrock' ? rockShares : [],
    };
  });
  const score = factors.reduce((sum, { points }) => sum + points, 0);
  return { province, tenureId: claim.tenureId, geometry: claim.geometry, score, factors };
}
