import { formatReopening, getReopening } from '../ground/reopening';
import { getProvinceDate, PROVINCES } from '../provinces/provinces';
import { formatList } from '../text/format-list';
import { formatArea } from '../text/format-measure';
import { formatCount, formatNumber } from '../text/format-number';
import { countDaysBetween, formatDate } from '../time/calendar-date';
import type { AlertContent } from './alert';

export interface AlertText {
  title: string;
  body: string;
}

type ContentOf<Kind> = Extract<AlertContent, { kind: Kind }>;

/** `formatIdList(['1', '2'], 5)` is `1, 2 and 3 more`. */
export function formatIdList(ids: string[], totalCount: number): string {
  const parts =
    totalCount > ids.length ? [...ids, `${formatNumber(totalCount - ids.length)} more`] : ids;
  return formatList(parts);
}

function formatClaimSubject({ claimCount, tenureIds }: ContentOf<'reminder' | 'removal'>): string {
  return claimCount === 1 ? `Claim ${tenureIds[0]}` : formatCount(claimCount, 'claim');
}

/** Returns `Ontario` for one claim, and `Ontario claims 1 and 2` for several. */
function formatProvinceAndClaims(content: ContentOf<'reminder' | 'removal'>): string {
  const { name } = PROVINCES[content.province];
  return content.claimCount === 1
    ? name
    : `${name} claims ${formatIdList(content.tenureIds, content.claimCount)}`;
}

function describeReminder(content: ContentOf<'reminder'>, now: Date): AlertText {
  const daysLeft = countDaysBetween(getProvinceDate(content.province, now), content.expiresAt);
  const isSingle = content.claimCount === 1;
  const when = daysLeft === 0 ? 'today' : `in ${formatCount(daysLeft, 'day')}`;
  const predicate =
    daysLeft < 0 ? 'reached the due date' : `${isSingle ? 'expires' : 'expire'} ${when}`;
  return {
    title: `${formatClaimSubject(content)} ${predicate}`,
    body: `${formatProvinceAndClaims(content)} · due ${formatDate(content.expiresAt)}.`,
  };
}

function describeRemoval(content: ContentOf<'removal'>): AlertText {
  const successors = formatIdList(content.successorIds, content.successorCount);
  const ground = {
    none: `Check ${PROVINCES[content.province].registry.name} for the reason.`,
    part: `Part of the ground is still held under ${successors}.`,
    all: `The ground is still held under ${successors}.`,
  }[content.heldShare];
  return {
    title: `${formatClaimSubject(content)} left the registry early`,
    body: `${formatProvinceAndClaims(content)} · not listed since ${formatDate(content.removedAt)}. ${ground}`,
  };
}

/** Never says "open": whether the ground is restricted is decided when the ledger is read. */
function describeOpenGround(content: ContentOf<'open_ground'>, now: Date): AlertText {
  const { province, dueDate, lapsedAt } = content;
  const reopening = getReopening({ province, expiresAt: dueDate, removedAt: lapsedAt });
  const timing =
    reopening && reopening.date >= getProvinceDate(province, now)
      ? ` · no staking before ${formatReopening(reopening)}`
      : '';
  return {
    title: `${formatCount(content.cellCount, 'cell')} lapsed in ${content.areaName}`,
    body: `${formatArea(content.areaHectares)}${timing}. See the ledger for restrictions, and confirm in ${PROVINCES[province].registry.name}.`,
  };
}

/** Returns the text as it is true at `now`, so a late reminder has the true number of days. */
export function describeAlert(content: AlertContent, now: Date): AlertText {
  switch (content.kind) {
    case 'reminder':
      return describeReminder(content, now);
    case 'removal':
      return describeRemoval(content);
    case 'open_ground':
      return describeOpenGround(content, now);
    case 'paused':
      return {
        title: 'Your alerts are paused',
        body: 'Pro has ended. Your watches are kept, and alerts start again when you renew.',
      };
  }
}
