import * as Calendar from 'expo-calendar';
import { Platform } from 'react-native';
import { createNativeCalendarService } from './calendar';

jest.mock('expo-calendar', () => ({
  EntityTypes: { EVENT: 'event' },
  SourceType: { LOCAL: 'local', CALDAV: 'caldav' },
  CalendarAccessLevel: { OWNER: 'owner' },
  AlarmMethod: { ALERT: 'alert' },
  getCalendars: jest.fn(),
  createCalendar: jest.fn(),
  getSourcesSync: () => [
    { id: 'google', type: 'caldav', name: 'Gmail' },
    { id: 'local', type: 'local', name: 'Default' },
    { id: 'icloud', type: 'caldav', name: 'iCloud' },
  ],
}));

const EVENT = { date: '2027-03-15', title: 'Due', notes: 'Notes', alarmOffsetsMinutes: [-900] };
const { env } = process.getBuiltinModule('process');
const originalTimeZone = env.TZ;

function installCalendar(events = []) {
  const calendar = {
    title: 'Mining Claims Map',
    createEvent: jest.fn(),
    listEvents: jest.fn(async (start, end) =>
      events.filter(({ startDate }) => new Date(startDate) >= start && new Date(startDate) <= end),
    ),
  };
  Calendar.getCalendars.mockResolvedValue([{ title: 'Personal' }, calendar]);
  return calendar;
}

afterEach(() => {
  jest.clearAllMocks();
  if (originalTimeZone === undefined) delete env.TZ;
  else env.TZ = originalTimeZone;
});

test.each([
  ['America/Vancouver', ['2027-03-15T07:00:00.000Z', '2027-03-16T06:59:59.000Z']],
  ['America/Halifax', ['2027-03-15T03:00:00.000Z', '2027-03-16T02:59:59.000Z']],
])('creates one all-day event on 15 March on a phone in %s', async (timeZone, localDay) => {
  env.TZ = timeZone;
  const calendar = installCalendar();

  await createNativeCalendarService().createEvent(EVENT);

  const [startDate, endDate] = Platform.select({
    ios: localDay,
    android: ['2027-03-15T00:00:00.000Z', '2027-03-16T00:00:00.000Z'],
  }).map((instant) => new Date(instant));
  expect(calendar.createEvent.mock.calls).toMatchObject([
    [{ allDay: true, startDate, endDate, alarms: [{ relativeOffset: -900, method: 'alert' }] }],
  ]);
});

test('creates its calendar in an account that accepts one', async () => {
  Calendar.getCalendars.mockResolvedValue([{ title: 'Personal' }]);
  Calendar.createCalendar.mockResolvedValue({ createEvent: jest.fn() });

  await createNativeCalendarService().createEvent(EVENT);

  expect(Calendar.createCalendar.mock.calls[0][0]).toMatchObject(
    Platform.select({
      ios: { sourceId: 'icloud', entityType: 'event' },
      android: { source: { isLocalAccount: true }, accessLevel: 'owner' },
    }),
  );
});

test('lists each event once, beyond the four years of one EventKit query', async () => {
  const dates = ['2024-01-12', '2030-01-01', '2048-12-31'];
  installCalendar(dates.map((date) => ({ id: date, title: date, startDate: date })));

  const events = await createNativeCalendarService().listEvents('2027-01-10');

  expect(events.map((event) => event.title)).toEqual(dates);
});

test('rejects a listing of a hidden calendar, which Android would report as empty', async () => {
  installCalendar().isVisible = false;

  await expect(createNativeCalendarService().listEvents('2027-01-10')).rejects.toThrow('is hidden');
});
