import { randomUUID } from 'node:crypto';
import {
  favouriteSchema,
  noteSchema,
  trackedClaimSchema,
  workEntrySchema,
  type Favourite,
  type Note,
  type SavedItem,
  type TrackedClaim,
  type WorkEntry,
} from '@mining-claims/core/saved-items/saved-item';
import type { Dependencies } from '@mining-claims/server/dependencies';
import { writePhoto } from '@mining-claims/server/media/photo-files';
import { pushRevisions } from '@mining-claims/server/saved-items/push-revisions';
import sharp from 'sharp';

function buildCommonFields(): object {
  return {
    id: randomUUID(),
    province: 'ON',
    createdAt: '2027-01-09T15:00:00.000Z',
    updatedAt: '2027-01-09T15:00:00.000Z',
    photoIds: [],
    isConflictCopy: false,
  };
}

export function buildNote(overrides: Partial<Note> = {}): Note {
  return noteSchema.parse({
    ...buildCommonFields(),
    kind: 'note',
    title: 'Quartz vein',
    body: 'Rusty, 30 cm wide.',
    point: { lat: 48.51, lon: -81.33 },
    accuracyMetres: null,
    record: null,
    ...overrides,
  });
}

/** Each call refers to another record, since favourites of one record are duplicates. */
export function buildFavourite(overrides: Partial<Favourite> = {}): Favourite {
  return favouriteSchema.parse({
    ...buildCommonFields(),
    kind: 'favourite',
    label: 'Sample Showing',
    point: { lat: 48.51, lon: -81.33 },
    record: { layerId: 'occurrences', featureId: randomUUID() },
    ...overrides,
  });
}

export function buildWorkEntry(overrides: Partial<WorkEntry> = {}): WorkEntry {
  return workEntrySchema.parse({
    ...buildCommonFields(),
    kind: 'work-entry',
    tenureId: '612847',
    date: '2027-01-08',
    hours: 8,
    costCents: 25_000,
    category: 'prospecting',
    description: 'Traversed the north boundary.',
    quantity: null,
    unit: null,
    workers: '',
    observations: '',
    samples: '',
    ...overrides,
  });
}

export function buildTrackedClaim(overrides: Partial<TrackedClaim> = {}): TrackedClaim {
  return trackedClaimSchema.parse({
    ...buildCommonFields(),
    kind: 'tracked-claim',
    tenureId: '612847',
    requiredCents: null,
    periodStart: null,
    reviewedDueDate: null,
    ...overrides,
  });
}

export function createJpeg(width = 64, height = 48): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background: '#887766' } })
    .jpeg()
    .toBuffer();
}

/** Stores `items` as a Pro user's phone would, with a JPEG for each photo. */
export async function insertSavedItems(
  backend: Pick<Dependencies, 'database' | 'clock' | 'settings'>,
  userId: string,
  items: SavedItem[],
): Promise<void> {
  const revisions = items.map((item) => ({ id: item.id, item, changeIds: [randomUUID()] }));
  await pushRevisions(backend, { id: userId, isPro: true }, revisions);
  for (const { id, kind, photoIds } of items)
    for (const photoId of photoIds)
      await writePhoto(backend, { userId, kind, itemId: id, photoId }, await createJpeg());
}
