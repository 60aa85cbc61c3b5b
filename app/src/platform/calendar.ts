import type { CalendarDate } from '@mining-claims/core/time/calendar-date';
import type { PermissionStatus } from './location';

/** `listEvents` covers at least this many years before and after `today`. */
export const CALENDAR_RANGE_YEARS = { past: 3, future: 22 };

/** An all-day event. It falls on `date` in every time zone. */
export interface CalendarEvent {
  date: CalendarDate;
  title: string;
  notes: string;
  /** Relative to the start of `date` on the phone. Negative is before it. */
  alarmOffsetsMinutes: number[];
}

export interface StoredCalendarEvent extends Pick<CalendarEvent, 'title' | 'notes'> {
  remove(): Promise<void>;
}

/** A calendar of the app's own, which the first `createEvent` adds to the phone. */
export interface CalendarService {
  getPermission(): Promise<PermissionStatus>;
  /** Shows the system prompt if it has not been answered for good. */
  requestPermission(): Promise<PermissionStatus>;
  /** Rejects while the user has hidden the calendar on Android. */
  listEvents(today: CalendarDate): Promise<StoredCalendarEvent[]>;
  createEvent(event: CalendarEvent): Promise<void>;
}
