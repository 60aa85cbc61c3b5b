import {
  lapsedGroundSchema,
  ledgerPageSchema,
  type LedgerEntry,
} from '@mining-claims/core/alerts/ledger';
import { formatArea } from '@mining-claims/core/text/format-measure';
import { countDaysBetween } from '@mining-claims/core/time/calendar-date';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { useMapPanels } from '../../map/map-panels';
import { unitsAtom } from '../../settings/preferences';
import { useProvince } from '../../state/province';
import { useToday } from '../../state/use-today';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { createUseStyles, RADIUS, SPACING, TOUCH_TARGET } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { formatPastDate, joinParts } from '../format-alert-text';
import { useAlertQuery } from '../use-alert-query';
import { useOpenAlertTarget } from '../use-open-alert-target';
import { listPriceActions, summarizeGround } from './describe-lapses';
import { formatEntryTitle } from './LedgerEntryRow';

const MAX_AGE_DAYS = 14;

interface CardButtonProps {
  label: string;
  isPrimary?: boolean;
  onPress(): void;
}

function CardButton({ label, isPrimary, onPress }: CardButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={[styles.button, isPrimary && styles.primaryButton]}>
      <Text variant="caption" weight="semibold" color={isPrimary ? 'primary' : 'onPrimary'}>
        {label}
      </Text>
    </Touchable>
  );
}

function LapseCard({ entry }: { entry: LedgerEntry }): ReactNode {
  const { province, areaWatchId, lapsedAt } = entry;
  const styles = useStyles();
  const units = useAtomValue(unitsAtom);
  const today = useToday(province);
  const { openPanel } = useMapPanels();
  const openTarget = useOpenAlertTarget();
  const ground = useAlertQuery(`/ledger/${areaWatchId}/${lapsedAt}`, lapsedGroundSchema).data;
  return (
    <Column gap="md" style={styles.card}>
      <Column gap="xs">
        <Text variant="caption" color="onPrimary">
          Lapsed ground · {formatPastDate(lapsedAt, today)}
        </Text>
        <Text role="heading" variant="subtitle" color="onPrimary">
          {formatEntryTitle(entry)}
        </Text>
        <Text color="onPrimary">
          {joinParts(
            formatArea(entry.areaHectares, units),
            ground && summarizeGround(ground, today),
          )}
        </Text>
      </Column>
      <Row gap="sm" isWrapping>
        {ground &&
          listPriceActions(ground).map(({ label, params }) => (
            <CardButton
              key={label}
              label={label}
              isPrimary
              onPress={() => openPanel('Calculator', params, province)}
            />
          ))}
        <CardButton label="Open ledger" onPress={() => openTarget({ type: 'ledger', ...entry })} />
      </Row>
    </Column>
  );
}

/** The newest entry of the ledger, while it is recent enough to act on. */
export function LatestLapseCard(): ReactNode {
  const today = useToday(useProvince().code);
  const entry = useAlertQuery('/ledger', ledgerPageSchema).data?.items[0];
  const isRecent = entry && countDaysBetween(entry.lapsedAt, today) <= MAX_AGE_DAYS;
  return isRecent ? <LapseCard entry={entry} /> : null;
}

const useStyles = createUseStyles((colors) => ({
  card: { padding: SPACING.lg, borderRadius: RADIUS.card, backgroundColor: colors.primary },
  button: {
    minHeight: TOUCH_TARGET,
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.onPrimary,
  },
  primaryButton: { backgroundColor: colors.onPrimary },
}));
