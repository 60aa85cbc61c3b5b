import { z } from 'zod';
import { areaWatchSchema } from './area-watch';
import { claimWatchSchema } from './claim-watch';

/** Everything that one user watches, in every province. */
export const watchesSchema = z.object({
  claims: z.array(claimWatchSchema),
  areas: z.array(areaWatchSchema),
});
export type Watches = z.infer<typeof watchesSchema>;
