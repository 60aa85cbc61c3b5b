import { countDaysBetween } from '@mining-claims/core/time/calendar-date';
import { listCells } from './registry-model';

/**
 * The alert rules as plain loops. It is told of successful imports and daily jobs only, and
 * describes each alert that they should record as one line of text.
 */
export function createAlertModel(users) {
  const titles = new Map();
  const watches = [];
  const pausedUsers = new Set();
  const expectedAlerts = [];
  let heldCells = new Set();

  /** Records one alert for each distinct `subject` among `items`, with all of their tenure IDs. */
  function recordGrouped(today, items) {
    const tenureIdsBySubject = new Map();
    for (const { subject, tenureId } of items)
      tenureIdsBySubject.set(subject, [...(tenureIdsBySubject.get(subject) ?? []), tenureId]);
    for (const [subject, tenureIds] of tenureIdsBySubject)
      expectedAlerts.push(`${today} ${subject} ${tenureIds.sort()}`);
  }

  function recordRemovals(today) {
    const items = [];
    for (const watch of watches) {
      const title = titles.get(watch.tenureId);
      if (!title.removedAt) watch.isRemovalReported = false;
      const isEarly = title.removedAt && title.removedAt <= title.expiresAt;
      if (!isEarly || watch.isRemovalReported || !watch.user.isPro) continue;
      watch.isRemovalReported = true;
      const heldCount = listCells(title).filter((cell) => heldCells.has(cell)).length;
      const share = heldCount === 0 ? 'none' : heldCount === title.cellCount ? 'all' : 'part';
      const subject = `${watch.user.name} removal ${title.removedAt} ${share}`;
      items.push({ subject, tenureId: title.tenureId });
    }
    recordGrouped(today, items);
  }

  function recordReminders(today) {
    const items = [];
    for (const watch of watches) {
      const { tenureId, expiresAt, removedAt } = titles.get(watch.tenureId);
      const daysLeft = countDaysBetween(today, expiresAt);
      const reminder = [1, 7, 30, 90].find((days) => daysLeft <= days);
      if (removedAt || daysLeft < 0 || !reminder || !watch.user.isPro) continue;
      if (reminder >= watch.lastReminder) continue;
      watch.lastReminder = reminder;
      items.push({ subject: `${watch.user.name} reminder ${expiresAt}`, tenureId });
    }
    recordGrouped(today, items);
  }

  return {
    expectedAlerts,
    listHeldTitles: () => [...titles.values()].filter((title) => !title.removedAt),

    addWatch(user, { tenureId, expiresAt }) {
      if (!watches.some((watch) => watch.user === user && watch.tenureId === tenureId))
        watches.push({ user, tenureId, dueDate: expiresAt, lastReminder: Infinity });
    },

    applyImport(today, listedTitles) {
      for (const title of titles.values()) title.removedAt ??= today;
      for (const title of listedTitles) titles.set(title.tenureId, { ...title, removedAt: null });
      const previousCells = heldCells;
      heldCells = new Set(listedTitles.flatMap(listCells));

      for (const watch of watches) {
        const { expiresAt, isRenewalPending } = titles.get(watch.tenureId);
        if (expiresAt !== watch.dueDate && !isRenewalPending)
          Object.assign(watch, { dueDate: expiresAt, lastReminder: Infinity });
      }
      recordRemovals(today);
      for (const { name, area } of users.filter((user) => user.isPro)) {
        const opened = listCells(area).filter(
          (cell) => previousCells.has(cell) && !heldCells.has(cell),
        );
        if (opened.length > 0) expectedAlerts.push(`${today} ${name} open_ground ${opened}`);
      }
    },

    applyDailyJob(today) {
      recordRemovals(today);
      recordReminders(today);
      for (const user of users) {
        if (user.isPro) pausedUsers.delete(user);
        else if (!pausedUsers.has(user)) {
          pausedUsers.add(user);
          expectedAlerts.push(`${today} ${user.name} paused`);
        }
      }
    },
  };
}
