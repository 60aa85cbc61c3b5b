import { formatCompassPoint } from '../geometry/geodesy';
import { formatList } from '../text/format-list';
import { formatDistance, type UnitSystem } from '../text/format-measure';
import { formatCount, formatNumber } from '../text/format-number';
import type { Assessment, Evidence, Factor, RockShare } from './assessment';
import { FACTORS, type FactorId } from './factors';
import { SEARCH_RADIUS_METRES } from './normalize-factors';

/** From the highest `minScore` to the lowest. */
const SCORE_BANDS = [
  { minScore: 65, headline: 'Strong signs' },
  { minScore: 40, headline: 'Some signs' },
  { minScore: 15, headline: 'Weak signs' },
];

/** A factor that earns this share of its points is named in the summary. */
const NOTABLE_FRACTION = 0.75;
const MAX_STRENGTH_COUNT = 3;
/** With fewer points than this on offer, a low score says little about the ground. */
const MIN_INFORMATIVE_POINTS = 50;

const STRENGTHS: Record<FactorId, string> = {
  occurrences: 'several occurrences',
  geochemistry: 'high gold in a sample',
  faults: 'a mapped fault',
  bedrock: 'favourable rock',
  workings: 'old workings',
};

export function formatPercentile(percentile: number): string {
  const rank = Math.min(99, Math.floor(percentile));
  const isTeen = rank >= 11 && rank <= 13;
  const suffix = isTeen ? 'th' : (['th', 'st', 'nd', 'rd'][rank % 10] ?? 'th');
  return `${rank}${suffix} percentile`;
}

/** Returns `on the claim`, or text such as `240 m north-east`. */
export function describeLocation(evidence: Evidence, units: UnitSystem): string {
  return evidence.distanceMetres === 0
    ? 'on the claim'
    : `${formatDistance(evidence.distanceMetres, units)} ${formatCompassPoint(evidence.bearingDegrees)}`;
}

/** Returns `2 km`, where `formatDistance` returns `2.0 km`. */
export function formatRoundDistance(metres: number, units: UnitSystem): string {
  return formatDistance(metres, units).replace('.0 ', ' ');
}

export function describeRockShare({ share, favourability }: RockShare): string {
  const rating = favourability === 1 ? '' : favourability > 0 ? ' (half points)' : ' (no points)';
  return `under ${share < 0.005 ? 'less than 1' : formatNumber(100 * share)}% of it${rating}`;
}

function describeRocks([mainRock, ...otherRocks]: RockShare[]): string {
  if (!mainRock) return '';
  const otherCount = otherRocks.filter(({ favourability }) => favourability > 0).length;
  const others = otherCount > 0 ? ` · ${formatCount(otherCount, 'more favourable rock')}` : '';
  return `${mainRock.label} ${describeRockShare(mainRock)}${others}`;
}

/** The evidence of one factor, in a sentence. */
export function describeFactor(factor: Factor, units: UnitSystem): string {
  const { id, coverage, featureCount, evidence, rockShares } = factor;
  if (coverage === 'not-loaded') return 'Not loaded for this province · counts as 0';
  if (coverage === 'not-surveyed') return 'Not surveyed here · counts as 0';
  if (id === 'bedrock') return describeRocks(rockShares);
  const radius = formatRoundDistance(SEARCH_RADIUS_METRES, units);
  const [first] = evidence;
  if (!first) return `None on record within ${radius}`;
  const location = describeLocation(first, units);
  if (id === 'faults')
    return first.distanceMetres === 0 ? 'A fault crosses the claim' : `Nearest fault ${location}`;
  if (id !== 'geochemistry')
    return `${formatNumber(featureCount)} within ${radius} · ${featureCount > 1 ? 'nearest ' : ''}${location}`;
  const samples = featureCount > 1 ? `best of ${formatCount(featureCount, 'sample')}` : '1 sample';
  if (!first.value) return `No gold above background in ${formatCount(featureCount, 'sample')}`;
  return `${formatPercentile(first.value)} of ${first.survey ?? 'its survey'} · ${samples}`;
}

/** The points of the factors that have no data. */
export function countUnmeasuredPoints({ factors }: Assessment): number {
  return factors
    .filter(({ coverage }) => coverage !== 'measured')
    .reduce((sum, { id }) => sum + FACTORS[id].maxPoints, 0);
}

export function summarizeAssessment(assessment: Assessment): { headline: string; text: string } {
  const band = SCORE_BANDS.find(({ minScore }) => assessment.score >= minScore);
  const measuredPoints = 100 - countUnmeasuredPoints(assessment);
  if (measuredPoints < MIN_INFORMATIVE_POINTS && assessment.score < 40)
    return {
      headline: 'Too little data',
      text: `Only ${measuredPoints} of the 100 points could be measured here.`,
    };
  const strengths = assessment.factors
    .filter(({ id, points }) => points >= NOTABLE_FRACTION * FACTORS[id].maxPoints)
    .slice(0, MAX_STRENGTH_COUNT)
    .map(({ id }) => STRENGTHS[id]);
  return {
    headline: band?.headline ?? 'Few signs',
    text:
      strengths.length > 0
        ? `On or near it: ${formatList(strengths)}.`
        : 'No one factor stands out in the public records.',
  };
}

/** The assessment as plain text, for sharing. */
export function formatAssessment(assessment: Assessment, units: UnitSystem): string {
  const { tenureId, province, score, factors } = assessment;
  const { headline } = summarizeAssessment(assessment);
  return [
    `Claim ${tenureId} (${province}): ${score} of 100. ${headline}.`,
    ...factors.map((factor) => {
      const { name, maxPoints } = FACTORS[factor.id];
      const points = factor.coverage === 'measured' ? `${factor.points}/${maxPoints}` : 'no data';
      return `${name}, ${points}: ${describeFactor(factor, units)}`;
    }),
    'A summary of public records, not a valuation.',
  ].join('\n');
}
