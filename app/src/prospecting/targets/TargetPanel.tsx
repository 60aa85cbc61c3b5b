import { formatRoundDistance } from '@mining-claims/core/assessment/describe-assessment';
import { formatCoordinate } from '@mining-claims/core/coordinates/format-coordinate';
import {
  DISTRICT_RADIUS_METRES,
  MAX_DISTRICT_POINTS,
} from '@mining-claims/core/targets/gold-district';
import { AGREEMENT_RADIUS_METRES } from '@mining-claims/core/targets/score-squares';
import type { Target } from '@mining-claims/core/targets/target';
import { getSquareBounds, getSquarePolygon } from '@mining-claims/core/targets/target-grid';
import { formatCount } from '@mining-claims/core/text/format-number';
import { atom, useAtom, useAtomValue } from 'jotai';
import Calculator from 'lucide-react-native/icons/calculator';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Radar from 'lucide-react-native/icons/radar';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useCourseText } from '../../field-tools/use-course-text';
import { useMapCamera } from '../../map/map-camera';
import { useMapPanels } from '../../map/map-panels';
import { MapSheet } from '../../map/MapSheet';
import { useSelectionOutline } from '../../map/use-selection-outline';
import { ShareAction } from '../../records/ShareAction';
import { SaveActions } from '../../saved-items/SaveActions';
import { coordinateFormatAtom, unitsAtom } from '../../settings/preferences';
import { useProvince } from '../../state/province';
import { Badge } from '../../ui/Badge';
import { Button, IconButton } from '../../ui/Button';
import { Section } from '../../ui/Card';
import { ListRow, ValueRow } from '../../ui/ListRow';
import { Footnote } from '../../ui/Notice';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { FACTOR_ICONS } from '../factor-icons';
import { ScoreRing } from '../ScoreRing';
import { useFactorLayers } from '../use-factor-layers';
import { describeTargetGround } from './describe-target-ground';

export interface TargetParams {
  /** The list that the panel steps through, and the position at which it opens. */
  targets: Target[];
  index: number;
  /** False while a tenure or restriction layer is missing. */
  isFullyChecked: boolean;
}

/** Leaves the evidence around the square in view. */
const TARGET_ZOOM = 12;

/** The position reached in the panel that was opened with `params`. It outlasts the calculator opened over it. */
const positionAtom = atom<{ params: TargetParams; index: number } | null>(null);

function DistrictSection({ occurrenceCount }: { occurrenceCount: number }): ReactNode {
  const radius = formatRoundDistance(DISTRICT_RADIUS_METRES, useAtomValue(unitsAtom));
  const subject =
    occurrenceCount === 0 ? 'No gold occurrence' : formatCount(occurrenceCount, 'gold occurrence');
  return (
    <Section
      title="The district"
      footer={`Gold deposits cluster, so known gold nearby earns up to ${MAX_DISTRICT_POINTS} of the 100 points. The rest is from the evidence at the target.`}
    >
      <ListRow icon={Radar} title={`${subject} within ${radius}`} />
    </Section>
  );
}

interface TargetDetailsProps {
  target: Target;
  isFullyChecked: boolean;
  stepButtons: ReactNode;
}

function TargetDetails({ target, isFullyChecked, stepButtons }: TargetDetailsProps): ReactNode {
  const { code: province, registry } = useProvince();
  const { pushPanel } = useMapPanels();
  const { showBounds } = useMapCamera();
  const coordinateFormat = useAtomValue(coordinateFormatAtom);
  const agreementRadius = formatRoundDistance(AGREEMENT_RADIUS_METRES, useAtomValue(unitsAtom));
  const { name, centre, score, reasons, commodities, districtOccurrenceCount, ground } = target;
  const square = useMemo(() => getSquarePolygon(centre), [centre]);
  const courseText = useCourseText(square);
  useSelectionOutline(square);
  useFactorLayers(null);
  useEffect(() => showBounds(getSquareBounds(centre), TARGET_ZOOM), [centre, showBounds]);

  const cellKeys = ground.unheldCellKeys;
  return (
    <>
      <Row gap="md">
        <ScoreRing score={score} isCompact />
        <Column gap="xs" isFlexible>
          <Row>
            <Badge {...describeTargetGround(ground, isFullyChecked)} />
          </Row>
          {courseText && (
            <Text variant="caption" color="textSecondary">
              {courseText}
            </Text>
          )}
        </Column>
        {stepButtons}
      </Row>
      <Button
        icon={Calculator}
        label={
          cellKeys.length > 0
            ? `Price ${formatCount(cellKeys.length, 'unheld cell')}`
            : 'Price cells nearby'
        }
        onPress={() => pushPanel('Calculator', { cellKeys })}
      />
      <Row gap="sm" align="stretch">
        <SaveActions subject={{ province, label: name, point: centre, record: null }} />
        <ShareAction
          lines={[`Target: ${name}, ${score} of 100`, ...reasons.map(({ text }) => text)]}
          point={centre}
          url={null}
        />
      </Row>
      <Section title={`${reasons.length} kinds of evidence agree`}>
        {reasons.map(({ factorId, text }) => (
          <ListRow
            key={factorId}
            icon={FACTOR_ICONS[factorId]}
            title={text}
            subtitle={
              factorId === 'bedrock'
                ? 'Under the centre'
                : `Within ${agreementRadius} of the centre`
            }
          />
        ))}
      </Section>
      {districtOccurrenceCount !== null && (
        <DistrictSection occurrenceCount={districtOccurrenceCount} />
      )}
      <Section>
        {commodities.length > 0 && <ValueRow label="Commodities" value={commodities.join(', ')} />}
        <ValueRow label="Centre" value={formatCoordinate(centre, coordinateFormat)} />
      </Section>
      <Footnote>Ground as of the last update. Confirm in {registry.name} before you act.</Footnote>
    </>
  );
}

export function TargetPanel({ params }: { params: TargetParams }): ReactNode {
  const [position, setPosition] = useAtom(positionAtom);
  const { index } = position?.params === params ? position : params;
  const target = params.targets[index];
  if (!target)
    throw new RangeError(`index ${index} is outside the ${params.targets.length} targets`);
  return (
    <MapSheet eyebrow={`Target ${index + 1} · 1 km square`} title={target.name}>
      <TargetDetails
        target={target}
        isFullyChecked={params.isFullyChecked}
        stepButtons={
          <Row>
            <IconButton
              icon={ChevronLeft}
              label="Previous target"
              isDisabled={index === 0}
              onPress={() => setPosition({ params, index: index - 1 })}
            />
            <IconButton
              icon={ChevronRight}
              label="Next target"
              isDisabled={index === params.targets.length - 1}
              onPress={() => setPosition({ params, index: index + 1 })}
            />
          </Row>
        }
      />
    </MapSheet>
  );
}
