import type { CalendarService } from '@mining-claims/app/src/platform/calendar';

export type FakeCalendar = CalendarService;
export const createFakeCalendar: () => FakeCalendar = () => ({});
