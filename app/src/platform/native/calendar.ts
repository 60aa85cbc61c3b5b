import { addDays, type CalendarDate } from '@mining-claims/core/time/calendar-date';
import * as Calendar from 'expo-calendar';
import { Platform } from 'react-native';
import { CALENDAR_RANGE_YEARS, type CalendarService } from '../calendar';

const CALENDAR_TITLE = 'Mining Claims Map';
const CALENDAR_COLOR = '#0F8B8D';
/** EventKit cuts a query off at four years. */
const QUERY_SPAN_YEARS = 3;

async function findAppCalendar(): Promise<Calendar.ExpoCalendar | undefined> {
  const calendars = await Calendar.getCalendars(Calendar.EntityTypes.EVENT);
  return calendars.find(({ title }) => title === CALENDAR_TITLE);
}

/** Google and Exchange accounts refuse new calendars, and iOS hides local ones while iCloud is on. */
function findIosSourceId(): string | undefined {
  const sources = Calendar.getSourcesSync();
  const source =
    sources.find(({ type, name }) => type === Calendar.SourceType.CALDAV && name === 'iCloud') ??
    sources.find(({ type }) => type === Calendar.SourceType.LOCAL);
  return source?.id;
}

function createAppCalendar(): Promise<Calendar.ExpoCalendar> {
  const details = { title: CALENDAR_TITLE, color: CALENDAR_COLOR };
  return Calendar.createCalendar(
    Platform.OS === 'ios'
      ? { ...details, entityType: Calendar.EntityTypes.EVENT, sourceId: findIosSourceId() }
      : {
          ...details,
          name: CALENDAR_TITLE,
          ownerAccount: CALENDAR_TITLE,
          accessLevel: Calendar.CalendarAccessLevel.OWNER,
          source: { name: CALENDAR_TITLE, type: 'LOCAL', isLocalAccount: true },
        },
  );
}

/**
 * EventKit reads an all-day event's dates in the phone's time zone, and includes the end date.
 * Android's provider needs UTC midnights, and excludes the end date.
 */
function getAllDayRange(date: CalendarDate): { startDate: Date; endDate: Date; timeZone?: string } {
  if (Platform.OS === 'ios')
    return { startDate: new Date(`${date}T00:00:00`), endDate: new Date(`${date}T23:59:59`) };
  return {
    startDate: new Date(`${date}T00:00:00Z`),
    endDate: new Date(`${addDays(date, 1)}T00:00:00Z`),
    timeZone: 'UTC',
  };
}

export function createNativeCalendarService(): CalendarService {
  return {
    getPermission: async () => (await Calendar.getCalendarPermissions()).status,

    requestPermission: async () => (await Calendar.requestCalendarPermissions()).status,

    async listEvents(today) {
      const calendar = await findAppCalendar();
      if (!calendar) return [];
      // Android lists no event of a hidden calendar, so each sync would add all of them again.
      if (calendar.isVisible === false) throw new Error(`Calendar "${CALENDAR_TITLE}" is hidden`);
      const currentYear = Number(today.slice(0, 4));
      const lastYear = currentYear + CALENDAR_RANGE_YEARS.future;
      const eventsById = new Map<string, Calendar.ExpoCalendarEvent>();
      for (
        let year = currentYear - CALENDAR_RANGE_YEARS.past;
        year <= lastYear;
        year += QUERY_SPAN_YEARS
      ) {
        // The spans overlap by two days, so that no time zone puts an event between them.
        const events = await calendar.listEvents(
          new Date(Date.UTC(year - 1, 11, 31)),
          new Date(Date.UTC(year + QUERY_SPAN_YEARS, 0, 2)),
        );
        for (const event of events) eventsById.set(event.id, event);
      }
      return [...eventsById.values()].map((event) => ({
        title: event.title,
        notes: event.notes ?? '',
        remove: () => event.delete(),
      }));
    },

    async createEvent({ date, title, notes, alarmOffsetsMinutes }) {
      const calendar = (await findAppCalendar()) ?? (await createAppCalendar());
      await calendar.createEvent({
        title,
        notes,
        allDay: true,
        ...getAllDayRange(date),
        alarms: alarmOffsetsMinutes.map((relativeOffset) => ({
          relativeOffset,
          method: Calendar.AlarmMethod.ALERT,
        })),
      });
    },
  };
}
