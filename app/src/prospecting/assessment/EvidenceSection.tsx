import type { Evidence, Factor } from '@mining-claims/core/assessment/assessment';
import {
  describeFactor,
  describeLocation,
  describeRockShare,
  formatPercentile,
} from '@mining-claims/core/assessment/describe-assessment';
import { FACTORS } from '@mining-claims/core/assessment/factors';
import { getFeatureTitle } from '@mining-claims/core/features/feature-display';
import { findLayer } from '@mining-claims/core/layers/catalog';
import { formatNumber } from '@mining-claims/core/text/format-number';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { LayerSymbol } from '../../layers/LayerSymbol';
import { useMapPanels } from '../../map/map-panels';
import { unitsAtom } from '../../settings/preferences';
import { useProvince } from '../../state/province';
import { Section } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { FACTOR_ICONS } from '../factor-icons';

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function EvidenceRow({ evidence }: { evidence: Evidence }): ReactNode {
  const units = useAtomValue(unitsAtom);
  const { pushPanel } = useMapPanels();
  const { layerId, id, category, commodities, value, position } = evidence;
  const layer = findLayer(useProvince().code, layerId);
  if (!layer) return null;
  const detail = value === null ? commodities.slice(0, 3).join(', ') : formatPercentile(value);
  return (
    <ListRow
      leading={<LayerSymbol layer={layer} category={category} />}
      title={getFeatureTitle(layer, evidence)}
      subtitle={[capitalizeText(describeLocation(evidence, units)), detail]
        .filter(Boolean)
        .join(' · ')}
      onPress={() => pushPanel('Feature', { layerId, featureId: id, tapPoint: position })}
    />
  );
}

interface EvidenceSectionProps {
  factor: Factor;
  maxRowCount?: number;
}

export function EvidenceSection({ factor, maxRowCount }: EvidenceSectionProps): ReactNode {
  const units = useAtomValue(unitsAtom);
  const bedrockLayer = findLayer(useProvince().code, 'bedrock');
  const { id, points, coverage, featureCount, rockShares } = factor;
  const { name, maxPoints } = FACTORS[id];
  const evidence = factor.evidence.slice(0, maxRowCount);
  const omittedCount = featureCount - evidence.length - rockShares.length;
  return (
    <Section
      title={coverage === 'measured' ? `${name} · ${points} of ${maxPoints} points` : name}
      footer={omittedCount > 0 ? `And ${formatNumber(omittedCount)} more.` : undefined}
    >
      {featureCount === 0 && (
        <ListRow
          icon={FACTOR_ICONS[id]}
          tone="neutral"
          title={coverage === 'measured' ? 'None nearby' : 'No data'}
          subtitle={describeFactor(factor, units)}
        />
      )}
      {evidence.map((item) => (
        <EvidenceRow key={`${item.layerId}/${item.id}`} evidence={item} />
      ))}
      {rockShares.map((rock) => (
        <ListRow
          key={rock.category}
          leading={bedrockLayer && <LayerSymbol layer={bedrockLayer} category={rock.category} />}
          title={rock.label}
          subtitle={capitalizeText(describeRockShare(rock))}
        />
      ))}
    </Section>
  );
}
