import type { AlertContent } from '@mining-claims/core/alerts/alert';
import type { LapseRecord } from '@mining-claims/core/alerts/ledger';
import type { PushPlatform } from '@mining-claims/core/alerts/push';
import type { TenureRight } from '@mining-claims/core/claims/claim';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import type { CalendarDate } from '@mining-claims/core/time/calendar-date';
import type { Generated } from 'kysely';

/** A watch's state is not stored: it follows from its claim and the date. */
export interface ClaimWatchTable {
  userId: string;
  province: ProvinceCode;
  tenureId: string;
  /** The date that `remindersSent` refers to. */
  dueDate: CalendarDate | null;
  remindersSent: Generated<number[]>;
  isRemovalReported: Generated<boolean>;
  createdAt: Date;
}

export interface AreaWatchTable {
  id: string;
  userId: string;
  province: ProvinceCode;
  name: string;
  tenureRights: TenureRight[];
  areaHectares: number;
  geometry: string;
  createdAt: Date;
}

/** The outbox, and the user's list of alerts. */
export interface AlertTable {
  id: Generated<number>;
  userId: string;
  content: AlertContent;
  /** Every claim of a reminder or a removal. */
  tenureIds: Generated<string[]>;
  createdAt: Date;
  /** Null once there is nothing left to send. */
  nextAttemptAt: Date | null;
  attemptCount: Generated<number>;
  /** The phones that a retry skips. */
  notifiedRegistrationIds: Generated<string[]>;
  notifiedAt: Date | null;
}

export interface OpenGroundEventTable extends LapseRecord {
  areaWatchId: string;
  /** Null when the user's alerts were paused. */
  alertId: number | null;
  lapsedAt: CalendarDate;
  areaHectares: number;
}

export interface PushRegistrationTable {
  /** Generated on the phone and known only to it. */
  id: string;
  userId: string;
  platform: PushPlatform;
  token: string;
  registeredAt: Date;
}

/** How far each province's data has been processed. */
export interface AlertCheckpointTable {
  province: ProvinceCode;
  lastOpenedCellId: number;
  /** The sum of the tenure layers' data versions that `claimGroups` was built from. */
  claimGroupsVersion: number;
}

/** Derived from `claims`: one holder's adjoining claims with one date. */
export interface ClaimGroupTable {
  province: ProvinceCode;
  expiresAt: CalendarDate;
  tenureId: string;
  tenureRight: TenureRight;
  holder: string | null;
  holderKey: Generated<string | null>;
  tenureIds: string[];
  areaHectares: number;
  envelope: string;
}

export interface AlertTables {
  claimWatches: ClaimWatchTable;
  areaWatches: AreaWatchTable;
  alerts: AlertTable;
  openGroundEvents: OpenGroundEventTable;
  /** The users who have been told that their alerts are paused. */
  alertPauses: { userId: string };
  pushRegistrations: PushRegistrationTable;
  alertCheckpoints: AlertCheckpointTable;
  claimGroups: ClaimGroupTable;
}
