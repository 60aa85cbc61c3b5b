import { createFakeCalendar } from '../../../../dev/stand-ins/fake-calendar';
import { listCalendarEvents, syncCalendar } from './calendar-events';

const TODAY = '2027-01-10';

function buildWatch(overrides = {}) {
  return { province: 'ON', tenureId: '1', dueDate: '2027-03-15', removedAt: null, ...overrides };
}

function createCalendar(events) {
  return Object.assign(createFakeCalendar(), { permission: 'granted', events });
}

test('rings at 09:00, 90, 30, 7 and 1 days before the date', () => {
  expect(listCalendarEvents([buildWatch()], TODAY)).toMatchObject([
    {
      date: '2027-03-15',
      title: 'Claim 1 due (ON)',
      alarmOffsetsMinutes: [-129_060, -42_660, -9540, -900],
    },
  ]);
});

test('makes one event for the claims of one date', () => {
  const events = listCalendarEvents([buildWatch(), buildWatch({ tenureId: '2' })], TODAY);

  expect(events.map((event) => event.title)).toEqual(['2 claims due (ON)']);
});

test('makes no event for a claim that has left the registry or has no date', () => {
  const watches = [buildWatch({ removedAt: TODAY }), buildWatch({ dueDate: null })];

  expect(listCalendarEvents(watches, TODAY)).toEqual([]);
});

test('removes the duplicate that a second phone added to a shared calendar', async () => {
  const [event] = listCalendarEvents([buildWatch()], TODAY);
  const calendar = createCalendar([event, { ...event }]);

  await syncCalendar(calendar, [buildWatch()], TODAY);

  expect(calendar.events).toEqual([event]);
});

test('keeps an event that the user added to the calendar', async () => {
  const calendar = createCalendar([{ title: 'Field trip', notes: '' }]);

  await syncCalendar(calendar, [], TODAY);

  expect(calendar.events).toHaveLength(1);
});
