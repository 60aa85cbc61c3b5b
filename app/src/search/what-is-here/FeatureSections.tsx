import { getFeatureSubtitle, getFeatureTitle } from '@mining-claims/core/features/feature-display';
import { findLayer } from '@mining-claims/core/layers/catalog';
import {
  NEARBY_RADIUS_METRES,
  type FeatureGroup,
  type FeatureRole,
  type NearbyFeature,
  type PointReport,
} from '@mining-claims/core/nearby/what-is-here';
import { joinDetails } from '@mining-claims/core/search/create-entries';
import { formatDistance } from '@mining-claims/core/text/format-measure';
import { formatNumber } from '@mining-claims/core/text/format-number';
import { useAtomValue } from 'jotai';
import { useState, type ReactNode } from 'react';
import { useUpdateLayer } from '../../layers/layer-settings';
import { LayerSymbol } from '../../layers/LayerSymbol';
import { useMapPanels } from '../../map/map-panels';
import { unitsAtom } from '../../settings/preferences';
import { useProvince } from '../../state/province';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/Card';
import { ListRow, ValueRow } from '../../ui/ListRow';
import { CourseLabel } from '../CourseLabel';

const ROLE_LABELS: Record<FeatureRole, string> = {
  bedrock: 'Bedrock',
  surficial: 'Surficial',
  occurrences: 'Occurrences',
  geochemistry: 'Geochemistry',
  'drill-holes': 'Drill holes',
  mines: 'Mines',
  workings: 'Workings',
};
const COLLAPSED_ROW_COUNT = 3;
const NO_DATA_TEXT = 'No data yet';

function FeatureRow({ feature, isUnit }: { feature: NearbyFeature; isUnit?: boolean }): ReactNode {
  const { code } = useProvince();
  const { pushPanel } = useMapPanels();
  const updateLayer = useUpdateLayer();
  const layer = findLayer(code, feature.layerId);
  if (!layer) return null;
  const title = getFeatureTitle(layer, feature);
  const subtitle = getFeatureSubtitle(layer, feature);
  const isRanked = layer.role === 'geochemistry' && feature.value !== null;

  function openFeature(): void {
    if (!isUnit) updateLayer(code, feature.layerId, { isVisible: true });
    pushPanel('Feature', { layerId: feature.layerId, featureId: feature.id });
  }

  return (
    <ListRow
      title={title}
      subtitle={joinDetails([
        // A rock unit is often named after its legend class.
        subtitle.endsWith(title) ? layer.featureLabel : subtitle,
        isRanked ? `gold percentile ${formatNumber(feature.value ?? 0)}` : null,
      ])}
      leading={<LayerSymbol layer={layer} category={feature.category} />}
      trailing={isUnit ? undefined : <CourseLabel {...feature} />}
      onPress={openFeature}
    />
  );
}

export function GeologySection({ report }: { report: PointReport }): ReactNode {
  return (
    <Section title="Geology">
      {report.units.flatMap(({ role, hasData, features }) =>
        features.length > 0 ? (
          features.map((unit) => <FeatureRow key={`${role}/${unit.id}`} feature={unit} isUnit />)
        ) : (
          <ValueRow
            key={role}
            label={ROLE_LABELS[role]}
            value={hasData ? 'Not mapped here' : NO_DATA_TEXT}
          />
        ),
      )}
    </Section>
  );
}

function GroupSection({
  group,
  radiusText,
}: {
  group: FeatureGroup;
  radiusText: string;
}): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const { role, totalCount, features } = group;
  const shownFeatures = isExpanded ? features : features.slice(0, COLLAPSED_ROW_COUNT);
  const hiddenCount = features.length - shownFeatures.length;
  return (
    <Section
      title={`${ROLE_LABELS[role]} · ${formatNumber(totalCount)} within ${radiusText}`}
      footer={
        isExpanded && totalCount > features.length
          ? `The nearest ${features.length} are listed.`
          : undefined
      }
    >
      {shownFeatures.map((feature) => (
        <FeatureRow key={`${feature.layerId}/${feature.id}`} feature={feature} />
      ))}
      {hiddenCount > 0 && (
        <Button
          label={`Show ${hiddenCount} more`}
          variant="plain"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Section>
  );
}

/** A section for each kind of feature that is nearby, then one line for each kind that is not. */
export function NearbySections({ report: { nearby } }: { report: PointReport }): ReactNode {
  const radiusText = formatDistance(NEARBY_RADIUS_METRES, useAtomValue(unitsAtom));
  const emptyGroups = nearby.filter(({ totalCount }) => totalCount === 0);
  return (
    <>
      {nearby
        .filter(({ totalCount }) => totalCount > 0)
        .map((group) => (
          <GroupSection key={group.role} group={group} radiusText={radiusText} />
        ))}
      {emptyGroups.length > 0 && (
        <Section
          title={`${emptyGroups.length < nearby.length ? 'Also checked' : 'Checked'} within ${radiusText}`}
        >
          {emptyGroups.map(({ role, hasData }) => (
            <ValueRow
              key={role}
              label={ROLE_LABELS[role]}
              value={hasData ? 'None nearby' : NO_DATA_TEXT}
            />
          ))}
        </Section>
      )}
    </>
  );
}
