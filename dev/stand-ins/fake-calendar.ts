import type { CalendarEvent, CalendarService } from '@mining-claims/app/src/platform/calendar';
import type { PermissionStatus } from '@mining-claims/app/src/platform/location';

export interface FakeCalendar extends CalendarService {
  /** A request turns `undetermined` into `granted`. */
  permission: PermissionStatus;
  events: CalendarEvent[];
}

export function createFakeCalendar(): FakeCalendar {
  function assertPermission(): void {
    if (calendar.permission !== 'granted')
      throw new Error(`The calendar permission must be granted, received ${calendar.permission}`);
  }

  const calendar: FakeCalendar = {
    permission: 'undetermined',
    events: [],
    getPermission: async () => calendar.permission,
    async requestPermission() {
      if (calendar.permission === 'undetermined') calendar.permission = 'granted';
      return calendar.permission;
    },
    async listEvents() {
      assertPermission();
      return calendar.events.map((event) => ({
        ...event,
        async remove() {
          calendar.events = calendar.events.filter((other) => other !== event);
        },
      }));
    },
    async createEvent(event) {
      assertPermission();
      calendar.events.push(event);
    },
  };
  return calendar;
}
