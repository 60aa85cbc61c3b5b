import { toPosition, type LatLon } from '@mining-claims/core/geometry/types';
import { Fragment, useMemo, type ReactNode } from 'react';
import { Section } from '../ui/Card';
import type { MapChoice } from './map-overlays';
import { MapSheet } from './MapSheet';
import { useSelectionOutline } from './use-selection-outline';

export interface ChoicePanelParams {
  choices: MapChoice[];
  tapPoint: LatLon;
}

/** Lists what overlaps under a tap. */
export function ChoicePanel({
  params: { choices, tapPoint },
}: {
  params: ChoicePanelParams;
}): ReactNode {
  useSelectionOutline(
    useMemo(() => ({ type: 'Point', coordinates: toPosition(tapPoint) }), [tapPoint]),
  );
  return (
    <MapSheet
      title={`${choices.length} records here`}
      heightFraction={choices.length > 3 ? 0.56 : 0.42}
    >
      <Section>
        {choices.map((choice) => (
          <Fragment key={choice.key}>{choice.renderRow(choice.open)}</Fragment>
        ))}
      </Section>
    </MapSheet>
  );
}
