import type { WorkEntry } from '@mining-claims/core/saved-items/saved-item';
import { formatDate, formatDayAndMonth } from '@mining-claims/core/time/calendar-date';
import { WORK_RULES } from '@mining-claims/core/work-tracker/provinces/work-rules-by-province';
import { getCategory } from '@mining-claims/core/work-tracker/work-rules';
import { formatEffort } from '@mining-claims/core/work-tracker/work-totals';
import { formatAmount } from '@mining-claims/core/work-tracker/worksheets/common-blocks';
import { useNavigation } from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSyncState } from '../../saved-items/saved-item-state';
import { SyncBadge } from '../../saved-items/SyncBadge';
import { ListItemFrame, Section, SectionTitle } from '../../ui/Card';
import { IconWell } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Column, Row } from '../../ui/Stack';
import { StateView } from '../../ui/StateView';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import type { WorkRecord } from '../use-work-record';
import type { EntryDraft } from '../work-state';

export interface EntryItem {
  entry: WorkEntry;
  /** Set on the first entry of a group. */
  heading: string | null;
  isLast: boolean;
  isInPeriod: boolean;
}

/** Groups `entries`, which are sorted by date, by their year. */
function listYearItems(entries: WorkEntry[], isInPeriod: boolean): EntryItem[] {
  const years = entries.map(({ date }) => date.slice(0, 4));
  const headingSuffix = isInPeriod ? '' : ' · earlier work, not counted';
  return entries.map((entry, index) => ({
    entry,
    heading: years[index] === years[index - 1] ? null : `${years[index]}${headingSuffix}`,
    isLast: years[index] !== years[index + 1],
    isInPeriod,
  }));
}

export function listEntryItems({ periodEntries, earlierEntries }: WorkRecord): EntryItem[] {
  return [...listYearItems(periodEntries, true), ...listYearItems(earlierEntries, false)];
}

function EntryRow({ item: { entry, isInPeriod } }: { item: EntryItem }): ReactNode {
  const navigation = useNavigation();
  const { id: entryId, province, tenureId, isConflictCopy } = entry;
  const needsBadge = useSyncState(entryId) !== 'synced' || isConflictCopy;
  const isCounted = isInPeriod && !isConflictCopy;
  const [day, month] = formatDayAndMonth(entry.date).split(' ');
  const dateColor = isCounted ? 'primary' : 'textSecondary';
  const details = [formatEffort([entry]), entry.photoIds.length > 0 && 'Receipt']
    .filter(Boolean)
    .join(' · ');
  return (
    <Touchable
      style={styles.row}
      onPress={() => navigation.navigate('WorkEntryEditor', { province, tenureId, entryId })}
    >
      <IconWell tone={isCounted ? 'primary' : 'neutral'} size={44}>
        <Text variant="headline" color={dateColor} maxFontSizeMultiplier={1.3}>
          {day}
        </Text>
        <Text variant="small" color={dateColor} maxFontSizeMultiplier={1.3}>
          {month}
        </Text>
      </IconWell>
      <Column isFlexible style={styles.texts}>
        <Row justify="space-between" align="flex-start" isWrapping style={styles.titleLine}>
          <Text weight="semibold" style={styles.title}>
            {getCategory(WORK_RULES[province], entry.category).label}
          </Text>
          <Text weight="semibold" color={isCounted ? 'text' : 'textSecondary'} isTabular>
            {formatAmount(entry.costCents)}
          </Text>
        </Row>
        {entry.description !== '' && (
          <Text variant="caption" numberOfLines={2}>
            {entry.description}
          </Text>
        )}
        {details !== '' && (
          <Text variant="caption" color="textSecondary">
            {details}
          </Text>
        )}
        {needsBadge && <SyncBadge item={entry} />}
      </Column>
    </Touchable>
  );
}

export function EntryListItem({ item }: { item: EntryItem }): ReactNode {
  return (
    <>
      {item.heading !== null && (
        <View style={styles.heading}>
          <SectionTitle>{item.heading}</SectionTitle>
        </View>
      )}
      <ListItemFrame isFirst={item.heading !== null} isLast={item.isLast}>
        <EntryRow item={item} />
      </ListItemFrame>
    </>
  );
}

export function DraftRows({ drafts }: { drafts: EntryDraft[] }): ReactNode {
  const navigation = useNavigation();
  if (drafts.length === 0) return null;
  return (
    <Section>
      {drafts.map(({ id: entryId, province, tenureId, values, original }) => (
        <ListRow
          key={entryId}
          icon={PencilLine}
          tone="warning"
          title={getCategory(WORK_RULES[province], values.category).label}
          subtitle={`${original ? 'Draft of changes' : 'Draft'} · ${formatDate(values.date)}`}
          onPress={() => navigation.navigate('WorkEntryEditor', { province, tenureId, entryId })}
        />
      ))}
    </Section>
  );
}

export function NoEntries(): ReactNode {
  return (
    <StateView
      icon={NotebookPen}
      title="No work logged yet"
      message="Add a day in the field or a cost, with its receipt. It saves without a signal."
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
  },
  texts: { gap: 2 },
  titleLine: { columnGap: SPACING.sm },
  title: { flexGrow: 1, flexBasis: 130 },
});
