import { z } from 'zod';
import { idSchema, savedItemSchema } from './saved-item';

/** A longer run of edits looks diverged, and the merge then finds that only one side changed. */
const MAX_HISTORY_LENGTH = 8;

/** One state of an item. */
export const revisionSchema = z.object({
  id: idSchema,
  /** Null when the item is deleted. */
  item: savedItemSchema.nullable(),
  /** The ID of the change that made this state, then the IDs of its ancestors, newest first. */
  changeIds: z.array(idSchema).min(1).max(MAX_HISTORY_LENGTH),
});
export type Revision = z.infer<typeof revisionSchema>;

type History = Pick<Revision, 'changeIds'>;

export function getChangeId({ changeIds }: History): string {
  return changeIds[0] ?? '';
}

/** True when `revision` is `ancestor`, or was made from it. */
export function descendsFrom(revision: History, ancestor: History): boolean {
  return revision.changeIds.includes(getChangeId(ancestor));
}

export function extendHistory(parent: History | undefined, changeId: string): string[] {
  return [changeId, ...(parent?.changeIds ?? [])].slice(0, MAX_HISTORY_LENGTH);
}
