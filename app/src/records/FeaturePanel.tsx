import { formatCoordinate } from '@mining-claims/core/coordinates/format-coordinate';
import type { FeatureRecord } from '@mining-claims/core/features/feature';
import {
  getFeatureSubtitle,
  getFeatureTitle,
  listLabelledValues,
  listOtherValues,
} from '@mining-claims/core/features/feature-display';
import { getBounds, getBoundsCentre } from '@mining-claims/core/geometry/bounds';
import { containsPoint, findNearestPoint } from '@mining-claims/core/geometry/nearest-point';
import type { LatLon } from '@mining-claims/core/geometry/types';
import { findLayer, findLegendClass } from '@mining-claims/core/layers/catalog';
import type { LayerDefinition } from '@mining-claims/core/layers/layer-definition';
import { useAtomValue } from 'jotai';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { QueryView } from '../api/QueryView';
import { useCourseText } from '../field-tools/use-course-text';
import { describeUpdateDay } from '../layers/describe-update';
import { useLayerList } from '../layers/use-layer-list';
import { MapSheet } from '../map/MapSheet';
import { SaveActions } from '../saved-items/SaveActions';
import { coordinateFormatAtom } from '../settings/preferences';
import { useProvince } from '../state/province';
import { useToday } from '../state/use-today';
import { Section } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow, ValueRow } from '../ui/ListRow';
import { Footnote, Notice } from '../ui/Notice';
import { Row } from '../ui/Stack';
import { OfficialLinkRow } from './OfficialLinkRow';
import { RecordSkeleton } from './RecordSkeleton';
import { ShareAction } from './ShareAction';
import { useFeature } from './use-feature';
import { useRecordOnMap } from './use-record-on-map';

export interface FeaturePanelParams {
  layerId: string;
  featureId: string;
  /** Where the user tapped the feature. The camera then stays there for a line or an area. */
  tapPoint?: LatLon;
}

const RESTRICTION_MESSAGES = {
  closed: 'This ground is closed to staking.',
  conditional: 'Staking here may be limited or closed. Check with the registry first.',
  designated: 'Placer claims are allowed in this area.',
};

/** Returns a point on the feature, as near as it can be to the tap or else to the middle. */
function getFeaturePoint({ geometry }: FeatureRecord, tapPoint: LatLon | undefined): LatLon {
  const origin = tapPoint ?? getBoundsCentre(getBounds(geometry));
  return containsPoint(geometry, origin) ? origin : findNearestPoint(origin, geometry);
}

function FeatureDetails({
  layer,
  feature,
  tapPoint,
}: {
  layer: LayerDefinition;
  feature: FeatureRecord;
  tapPoint: LatLon | undefined;
}): ReactNode {
  const { province } = feature;
  const today = useToday(province);
  const coordinateFormat = useAtomValue(coordinateFormatAtom);
  const courseText = useCourseText(feature.geometry);
  const updatedAt = useLayerList(province).data?.layers.find(
    ({ id }) => id === layer.id,
  )?.updatedAt;
  const [areAllFieldsShown, setAreAllFieldsShown] = useState(false);
  const title = getFeatureTitle(layer, feature);
  const point = getFeaturePoint(feature, tapPoint);
  const effect = findLegendClass(layer, feature.category)?.restriction?.effect;
  const otherValues = listOtherValues(layer, feature);
  const sourceText = updatedAt
    ? `${layer.publisher} · updated ${describeUpdateDay(province, updatedAt, today)}`
    : layer.publisher;
  return (
    <>
      {effect && (
        <Notice
          tone={effect === 'designated' ? 'info' : 'warning'}
          message={RESTRICTION_MESSAGES[effect]}
        />
      )}
      <Row gap="sm" align="stretch">
        <SaveActions
          subject={{
            province,
            label: title,
            point,
            record: { layerId: layer.id, featureId: feature.id },
          }}
        />
        <ShareAction
          lines={[title, getFeatureSubtitle(layer, feature)]}
          point={point}
          url={feature.recordUrl}
        />
      </Row>
      <Section>
        {listLabelledValues(layer, feature).map((value, index) => (
          <ValueRow key={index} {...value} />
        ))}
        <ValueRow label="Position" value={formatCoordinate(point, coordinateFormat)} />
        {courseText && <ValueRow label="From you" value={courseText} />}
      </Section>
      {otherValues.length > 0 && (
        <Section>
          <ListRow
            title="All fields"
            trailing={
              <Icon
                icon={areAllFieldsShown ? ChevronUp : ChevronDown}
                size={18}
                color="textSecondary"
              />
            }
            onPress={() => setAreAllFieldsShown(!areAllFieldsShown)}
          />
          {areAllFieldsShown &&
            otherValues.map((value, index) => <ValueRow key={index} {...value} />)}
        </Section>
      )}
      <Section>
        {feature.recordUrl ? (
          <OfficialLinkRow title="Official record" subtitle={sourceText} url={feature.recordUrl} />
        ) : (
          <ListRow title="Source" subtitle={sourceText} />
        )}
      </Section>
      <Footnote>{layer.licence.attribution}</Footnote>
    </>
  );
}

export function FeaturePanel({
  params: { layerId, featureId, tapPoint },
}: {
  params: FeaturePanelParams;
}): ReactNode {
  const province = useProvince().code;
  const layer = findLayer(province, layerId);
  const query = useFeature(province, layerId, featureId);
  const feature = query.data;
  useRecordOnMap(feature?.geometry, {
    isCameraFixed: tapPoint !== undefined && layer?.symbol.kind !== 'point',
  });
  if (!layer) throw new Error(`No layer has layerId ${layerId} in ${province}`);
  return (
    <MapSheet
      title={feature ? getFeatureTitle(layer, feature) : layer.featureLabel}
      eyebrow={feature?.name ? getFeatureSubtitle(layer, feature) : layer.name}
    >
      <QueryView query={query} skeleton={<RecordSkeleton />}>
        {(data) => <FeatureDetails layer={layer} feature={data} tapPoint={tapPoint} />}
      </QueryView>
    </MapSheet>
  );
}
