import { addDays } from '@mining-claims/core/time/calendar-date';

/** The titles lie on one row of this many cells. */
const CELL_COUNT = 60;

export function listCells({ cellIndex, cellCount }) {
  return Array.from({ length: cellCount }, (_, offset) => cellIndex + offset);
}

/** A registry whose titles are staked, renewed, regrouped, reduced, dropped and restored at random. */
export function createRegistryModel(random) {
  const titles = new Map();
  const droppedTitles = [];
  let nextNumber = 1000;

  function isUnheld(title) {
    const heldCells = [...titles.values()].flatMap(listCells);
    return listCells(title).every((cell) => cell < CELL_COUNT && !heldCells.includes(cell));
  }

  function issueTitle(today, ground) {
    const tenureId = String(nextNumber++);
    const expiresAt = addDays(today, 10 * random.getInteger(1, 12));
    titles.set(tenureId, { ...ground, tenureId, expiresAt, isRenewalPending: false });
  }

  function stakeGround(today) {
    const ground = {
      cellIndex: random.getInteger(0, CELL_COUNT - 1),
      cellCount: random.getInteger(1, 3),
    };
    if (isUnheld(ground)) issueTitle(today, ground);
  }

  function updateTitle(title, change) {
    titles.set(title.tenureId, { ...title, ...change });
  }

  function dropTitle(title) {
    titles.delete(title.tenureId);
    droppedTitles.push(title);
  }

  function changeTitle(title, today) {
    const isNearDate = title.expiresAt <= addDays(today, 20);
    if (title.expiresAt < today && random.getBoolean(0.6)) dropTitle(title);
    else if (isNearDate && random.getBoolean(0.04))
      updateTitle(title, { expiresAt: addDays(title.expiresAt, 120), isRenewalPending: false });
    else if (isNearDate && !title.isRenewalPending && random.getBoolean(0.03))
      updateTitle(title, { expiresAt: addDays(title.expiresAt, 28), isRenewalPending: true });
    else if (random.getBoolean(0.004)) dropTitle(title);
    else if (title.cellCount > 1 && random.getBoolean(0.006))
      updateTitle(title, { cellCount: title.cellCount - 1 });
    else if (random.getBoolean(0.005)) {
      // A regroup: the ground, or all but its last cell, passes to a new number.
      titles.delete(title.tenureId);
      issueTitle(today, {
        ...title,
        cellCount: Math.max(1, title.cellCount - random.getInteger(0, 1)),
      });
    }
  }

  return {
    stakeGround,
    listTitles: () => [...titles.values()],

    advanceDay(today) {
      for (const title of [...titles.values()]) changeTitle(title, today);
      const restored = random.getBoolean(0.05) ? droppedTitles.pop() : undefined;
      if (restored && isUnheld(restored)) titles.set(restored.tenureId, restored);
      stakeGround(today);
    },
  };
}
