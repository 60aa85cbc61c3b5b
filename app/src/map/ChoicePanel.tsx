import { Fragment, type ReactNode } from 'react';
import { Section } from '../ui/Card';
import type { MapChoice } from './map-overlays';
import { MapSheet } from './MapSheet';

/** Lists what overlaps under a tap. */
export function ChoicePanel({
  params: { choices },
}: {
  params: { choices: MapChoice[] };
}): ReactNode {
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
