import { z } from 'zod';
import { tenureIdSchema } from '../api/params';
import { latLonSchema } from '../geometry/types';
import { provinceCodeSchema } from '../provinces/province-config';
import { calendarDateSchema } from '../time/calendar-date';

export const MAX_TITLE_LENGTH = 120;
export const MAX_BODY_LENGTH = 5000;
export const MAX_PHOTO_COUNTS = {
  favourite: 0,
  note: 10,
  'work-entry': 1,
  'tracked-claim': 0,
  holder: 0,
};
export const MAX_LABEL_LENGTH = 500;

/** Lower case only: IDs are compared as strings and used in file names. */
export const idSchema = z.uuid().lowercase();

/** For a claim, `layerId` is `claims` and `featureId` is the tenure ID. */
const recordKeySchema = z.object({
  layerId: z.string().max(100),
  featureId: z.string().max(300),
});
export type RecordKey = z.infer<typeof recordKeySchema>;

function createItemSchema<Kind extends keyof typeof MAX_PHOTO_COUNTS>(kind: Kind) {
  return z.object({
    kind: z.literal(kind),
    id: idSchema,
    province: provinceCodeSchema,
    createdAt: z.iso.datetime().max(40),
    updatedAt: z.iso.datetime().max(40),
    /** A photo never changes: a replacement has a new ID. */
    photoIds: z.array(idSchema).max(MAX_PHOTO_COUNTS[kind]),
    /** True for the second version of an item that two phones edited, until it is saved again. */
    isConflictCopy: z.boolean(),
  });
}

export const favouriteSchema = createItemSchema('favourite').extend({
  label: z
    .string()
    .trim()
    .min(1, 'Give the favourite a name.')
    .max(MAX_LABEL_LENGTH, 'Keep the name to 500 characters.'),
  point: latLonSchema,
  record: recordKeySchema.nullable(),
});
export type Favourite = z.infer<typeof favouriteSchema>;

export const noteSchema = createItemSchema('note').extend({
  title: z
    .string()
    .trim()
    .min(1, 'Give the note a title.')
    .max(MAX_TITLE_LENGTH, 'Keep the title to 120 characters.'),
  body: z.string().max(MAX_BODY_LENGTH, 'Keep the note to 5,000 characters, or split it in two.'),
  point: latLonSchema,
  /** Null unless the GPS gave `point`. */
  accuracyMetres: z.number().min(0).max(40_000_000).nullable(),
  record: recordKeySchema.extend({ label: z.string().max(MAX_LABEL_LENGTH) }).nullable(),
});
export type Note = z.infer<typeof noteSchema>;

/** `photoIds` holds the receipt, if there is one. */
export const workEntrySchema = createItemSchema('work-entry').extend({
  tenureId: tenureIdSchema,
  date: calendarDateSchema,
  hours: z.number().min(0).max(10_000),
  costCents: z.int().min(0).max(10_000_000_000),
  category: z.string().min(1).max(100),
  description: z.string().max(MAX_BODY_LENGTH),
  quantity: z.number().min(0).max(10_000_000).nullable(),
  unit: z.string().max(40).nullable(),
  workers: z.string().max(1000),
  observations: z.string().max(MAX_BODY_LENGTH),
  samples: z.string().max(MAX_BODY_LENGTH),
});
export type WorkEntry = z.infer<typeof workEntrySchema>;

/** A claim of the work tracker. A null override keeps the computed value. */
export const trackedClaimSchema = createItemSchema('tracked-claim').extend({
  tenureId: tenureIdSchema,
  requiredCents: workEntrySchema.shape.costCents.nullable(),
  periodStart: calendarDateSchema.nullable(),
  /** The due date that the overrides and the counted work were last valid for. Null until it is known. */
  reviewedDueDate: calendarDateSchema.nullable(),
});
export type TrackedClaim = z.infer<typeof trackedClaimSchema>;

function createHolderField(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, `Keep this to ${maxLength} characters.`);
}

export const holderFieldsSchema = z.object({
  name: createHolderField(200),
  address: createHolderField(300),
  phone: createHolderField(40),
  email: createHolderField(254),
  clientNumber: createHolderField(40),
});

/** What the user last typed for a worksheet of `province`, whose registry issues `clientNumber`. */
const holderDetailsSchema = createItemSchema('holder').extend(holderFieldsSchema.shape);
export type HolderDetails = z.infer<typeof holderDetailsSchema>;

export const savedItemSchema = z.discriminatedUnion('kind', [
  favouriteSchema,
  noteSchema,
  workEntrySchema,
  trackedClaimSchema,
  holderDetailsSchema,
]);
export type SavedItem = z.infer<typeof savedItemSchema>;
export type ItemKind = SavedItem['kind'];
export type ItemOfKind<Kind extends ItemKind> = Extract<SavedItem, { kind: Kind }>;

/** An item that has a position on the map. */
export type PlacedItem = Favourite | Note;

/** What the user supplies. Saving adds the other fields. */
export type ItemInput<Item extends SavedItem = SavedItem> = Item extends SavedItem
  ? Omit<Item, 'createdAt' | 'updatedAt' | 'isConflictCopy'>
  : never;

export function getItemTitle(item: PlacedItem): string {
  return item.kind === 'note' ? item.title : item.label;
}

/** Equal for favourites of one record or, without a record, of one point. */
export function getSubjectKey({
  province,
  record,
  point,
}: Pick<Favourite, 'province' | 'record' | 'point'>): string {
  return record
    ? `${province}/${record.layerId}/${record.featureId}`
    : `${point.lat.toFixed(5)},${point.lon.toFixed(5)}`;
}
