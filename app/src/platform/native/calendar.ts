import type { CalendarService } from '../calendar';

export const createNativeCalendarService = (): CalendarService => ({});
