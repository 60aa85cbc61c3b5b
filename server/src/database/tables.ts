import type { AccountTables } from '../accounts/tables';
import type { AlertTables } from '../alerts/tables';
import type { BillingTables } from '../billing/tables';
import type { ClaimTables } from '../claims/tables';
import type { FeatureTables } from '../features/tables';
import type { ImportTables } from '../import/tables';
import type { JobTables } from '../jobs/tables';
import type { PackTables } from '../packs/tables';
import type { ProspectingTables } from '../prospecting/tables';
import type { SavedItemTables } from '../saved-items/tables';
import type { SearchTables } from '../search/tables';
import type { TileTables } from '../tiles/tables';

export type Tables = AccountTables &
  AlertTables &
  BillingTables &
  ClaimTables &
  FeatureTables &
  ImportTables &
  JobTables &
  PackTables &
  ProspectingTables &
  SavedItemTables &
  SearchTables &
  TileTables;
