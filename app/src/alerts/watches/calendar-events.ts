import { REMINDER_DAYS, type ClaimWatch } from '@mining-claims/core/alerts/claim-watch';
import { formatIdList } from '@mining-claims/core/alerts/describe-alert';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import { PROVINCES } from '@mining-claims/core/provinces/provinces';
import { formatCount } from '@mining-claims/core/text/format-number';
import {
  countDaysBetween,
  formatDate,
  type CalendarDate,
} from '@mining-claims/core/time/calendar-date';
import {
  CALENDAR_RANGE_YEARS,
  type CalendarEvent,
  type CalendarService,
} from '../../platform/calendar';

/** Ends the notes of each event of the app. Other events in its calendar are left alone. */
const SIGNATURE = 'Added by Mining Claims Map.';
const MAX_NAMED_CLAIM_COUNT = 50;
const ALARM_HOUR = 9;
const ALARM_OFFSETS_MINUTES = REMINDER_DAYS.map((days) => (ALARM_HOUR - days * 24) * 60);

interface DueClaims {
  province: ProvinceCode;
  date: CalendarDate;
  tenureIds: string[];
}

function toCalendarEvent({ province, date, tenureIds }: DueClaims): CalendarEvent {
  const { name, registry } = PROVINCES[province];
  const subject =
    tenureIds.length === 1 ? `Claim ${tenureIds[0]}` : formatCount(tenureIds.length, 'claim');
  const idList = formatIdList(tenureIds.sort().slice(0, MAX_NAMED_CLAIM_COUNT), tenureIds.length);
  return {
    date,
    title: `${subject} due (${province})`,
    notes: `Due ${formatDate(date)} in ${name}: ${idList}. Confirm in ${registry.name}. ${SIGNATURE}`,
    alarmOffsetsMinutes: ALARM_OFFSETS_MINUTES,
  };
}

/** An event beyond what `listEvents` covers would be created again at every sync. */
function isInCalendarRange(date: CalendarDate, today: CalendarDate): boolean {
  const years = countDaysBetween(today, date) / 365;
  return years > -CALENDAR_RANGE_YEARS.past && years < CALENDAR_RANGE_YEARS.future;
}

/** Returns one event for each province and due date among the claims that are still listed. */
export function listCalendarEvents(watches: ClaimWatch[], today: CalendarDate): CalendarEvent[] {
  const claimsByDay = new Map<string, DueClaims>();
  for (const { province, dueDate, tenureId, removedAt } of watches) {
    if (dueDate === null || removedAt !== null || !isInCalendarRange(dueDate, today)) continue;
    const key = `${province}/${dueDate}`;
    const claims = claimsByDay.get(key) ?? { province, date: dueDate, tenureIds: [] };
    claims.tenureIds.push(tenureId);
    claimsByDay.set(key, claims);
  }
  return [...claimsByDay.values()].map(toCalendarEvent);
}

/**
 * Makes the calendar hold exactly the events of `watches`. It compares with the calendar itself,
 * so a reinstall, an interrupted run or a second phone on the same calendar leaves no duplicate.
 */
export async function syncCalendar(
  calendar: CalendarService,
  watches: ClaimWatch[],
  today: CalendarDate,
): Promise<void> {
  // An event's notes have its date and its claims, so they identify it.
  const missingEvents = new Map(
    listCalendarEvents(watches, today).map((event) => [event.notes, event]),
  );
  const staleEvents = (await calendar.listEvents(today)).filter(
    ({ notes }) => !missingEvents.delete(notes) && notes.includes(SIGNATURE),
  );
  for (const event of missingEvents.values()) await calendar.createEvent(event);
  for (const event of staleEvents) await event.remove();
}
