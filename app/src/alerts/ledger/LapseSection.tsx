import type { Lapse } from '@mining-claims/core/alerts/ledger';
import { formatReopening } from '@mining-claims/core/ground/reopening';
import { formatArea } from '@mining-claims/core/text/format-measure';
import { formatCount } from '@mining-claims/core/text/format-number';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { useMapPanels } from '../../map/map-panels';
import { unitsAtom } from '../../settings/preferences';
import { useProvince } from '../../state/province';
import { useToday } from '../../state/use-today';
import { Badge } from '../../ui/Badge';
import { Section } from '../../ui/Card';
import { ListRow, ValueRow } from '../../ui/ListRow';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { joinParts } from '../format-alert-text';
import { groupCells } from './describe-lapses';
import { CELL_TONES } from './use-lapsed-cells-overlay';

/** One former claim, and the exact cells that it gave up. */
export function LapseSection({ lapse }: { lapse: Lapse }): ReactNode {
  const { code, tenureRights } = useProvince();
  const units = useAtomValue(unitsAtom);
  const { pushPanel } = useMapPanels();
  const today = useToday(code);
  const { reopening } = lapse;
  return (
    <Section>
      <ListRow
        title={`From claim ${lapse.tenureId}`}
        subtitle={joinParts(
          lapse.holder,
          tenureRights.length > 1 && lapse.tenureRight,
          formatCount(lapse.cells.length, 'cell'),
          formatArea(lapse.areaHectares, units),
        )}
        onPress={() => pushPanel('Claim', { tenureId: lapse.tenureId })}
      />
      {reopening && (
        <ValueRow
          label={reopening.date >= today ? 'No staking before' : 'Reopening time was'}
          value={formatReopening(reopening)}
        />
      )}
      {groupCells(lapse.cells).map(({ state, description, cellIds }) => (
        <Column key={description} gap="sm" style={{ padding: 14 }}>
          <Row>
            <Badge tone={CELL_TONES[state]} label={description} />
          </Row>
          <Text selectable isTabular>
            {cellIds.join(', ')}
          </Text>
        </Column>
      ))}
    </Section>
  );
}
