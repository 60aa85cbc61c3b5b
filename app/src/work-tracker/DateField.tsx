import {
  addDays,
  formatDate,
  formatDayAndMonth,
  type CalendarDate,
} from '@mining-claims/core/time/calendar-date';
import { addMonths, listMonthWeeks } from '@mining-claims/core/work-tracker/calendar-month';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useServices } from '../state/services';
import { IconButton } from '../ui/Button';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { createUseStyles, RADIUS, SPACING, TOUCH_TARGET } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { SelectField } from './SelectField';

const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
/** Seven columns leave no room for larger text. */
const MAX_FONT_SCALE = 1.3;

interface CalendarProps {
  value: CalendarDate | null;
  /** The last day that can be chosen. */
  today: CalendarDate;
  onChange(date: CalendarDate): void;
}

function Calendar({ value, today, onChange }: CalendarProps): ReactNode {
  const styles = useStyles();
  const [shownDate, setShownDate] = useState(value ?? today);
  const isCurrentMonth = shownDate.slice(0, 7) >= today.slice(0, 7);

  function moveByMonths(monthCount: number): void {
    const date = addMonths(shownDate, monthCount);
    setShownDate(date > today ? today : date);
  }

  function renderDay(date: CalendarDate | null, weekday: number): ReactNode {
    if (date === null) return <View key={weekday} style={styles.cell} />;
    const isSelected = date === value;
    return (
      <Touchable
        key={weekday}
        role="radio"
        aria-label={formatDate(date)}
        aria-checked={isSelected}
        disabled={date > today}
        onPress={() => onChange(date)}
        style={styles.cell}
      >
        <View style={[styles.day, date === today && styles.today, isSelected && styles.selected]}>
          <Text
            weight="medium"
            color={isSelected ? 'onPrimary' : 'text'}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {Number(date.slice(8))}
          </Text>
        </View>
      </Touchable>
    );
  }

  return (
    <View style={styles.calendar}>
      <Row>
        <IconButton icon={ChevronsLeft} label="Previous year" onPress={() => moveByMonths(-12)} />
        <IconButton icon={ChevronLeft} label="Previous month" onPress={() => moveByMonths(-1)} />
        <Text variant="headline" align="center" aria-live="polite" style={styles.fill}>
          {formatDate(shownDate).replace(/^\d+ /, '')}
        </Text>
        <IconButton
          icon={ChevronRight}
          label="Next month"
          isDisabled={isCurrentMonth}
          onPress={() => moveByMonths(1)}
        />
        <IconButton
          icon={ChevronsRight}
          label="Next year"
          isDisabled={isCurrentMonth}
          onPress={() => moveByMonths(12)}
        />
      </Row>
      <Row aria-hidden>
        {WEEKDAY_NAMES.map((name) => (
          <Text
            key={name}
            variant="small"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.fill}
          >
            {name}
          </Text>
        ))}
      </Row>
      <View role="radiogroup" aria-label="Day">
        {listMonthWeeks(shownDate).map((week, index) => (
          <Row key={index}>{week.map(renderDay)}</Row>
        ))}
      </View>
    </View>
  );
}

function describeDate(date: CalendarDate | null, today: CalendarDate): string {
  if (date === null) return 'Any date';
  if (date === today) return `Today, ${formatDayAndMonth(date)}`;
  return date === addDays(today, -1) ? `Yesterday, ${formatDayAndMonth(date)}` : formatDate(date);
}

/** A date up to today. Its calendar opens in place, so it also works inside a sheet. */
export function DateField({
  label,
  value,
  today,
  onChange,
}: CalendarProps & { label: string }): ReactNode {
  const { system } = useServices();
  const [isExpanded, setIsExpanded] = useState(false);

  function selectDate(date: CalendarDate): void {
    system.playSelectionHaptic();
    onChange(date);
    setIsExpanded(false);
  }

  return (
    <Column gap="sm">
      <SelectField
        label={label}
        value={describeDate(value, today)}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <Calendar value={value} today={today} onChange={selectDate} />}
    </Column>
  );
}

const useStyles = createUseStyles((colors) => ({
  // Edge to edge, so that a day stays 44 points wide on the narrowest phone.
  calendar: {
    marginHorizontal: -SPACING.lg,
    padding: SPACING.xs,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  fill: { flex: 1 },
  cell: { flex: 1, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  day: {
    width: 40,
    height: 40,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  today: { borderWidth: 1.5, borderColor: colors.primary },
  selected: { backgroundColor: colors.primary },
}));
