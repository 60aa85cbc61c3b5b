import { randomUUID } from 'node:crypto';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import type { WorkEntry } from '@mining-claims/core/saved-items/saved-item';
import { addDays } from '@mining-claims/core/time/calendar-date';
import type { ClaimKey } from '@mining-claims/core/work-tracker/work-period';
import type { Dependencies } from '@mining-claims/server/dependencies';
import { writePhoto } from '@mining-claims/server/media/photo-files';
import { pushRevisions } from '@mining-claims/server/saved-items/push-revisions';
import sharp from 'sharp';

const LAST_DATE = '2027-01-08';
const SUPPLY_CATEGORIES: Record<ProvinceCode, string> = {
  NS: 'field-supplies',
  ON: 'supplies',
  BC: 'equipment',
};

function listTemplates(province: ProvinceCode): Partial<WorkEntry>[] {
  return [
    {
      category: 'prospecting',
      hours: 7.5,
      costCents: 25_000,
      quantity: 1,
      unit: 'days',
      description:
        'Traversed the north boundary and the creek, and stripped moss from two outcrops.',
      workers: 'Sample Minerals Ltd., 1 Sample Road',
      observations: 'Rusty quartz vein, 30 cm wide, strikes 070°. Arsenopyrite in the wall rock.',
      samples: 'R-101, grab, 1.2 g/t Au\nR-102, 0.5 m chip, <5 ppb Au',
    },
    {
      category: 'assays',
      costCents: 8650,
      quantity: 2,
      unit: 'samples',
      description: 'Fire assay for gold',
    },
    {
      category: SUPPLY_CATEGORIES[province],
      costCents: 6235,
      description: 'Sample bags and flagging tape',
    },
    {
      category: 'line-cutting',
      hours: 6,
      costCents: 18_000,
      quantity: 0.8,
      unit: 'km',
      workers: 'Sample Line Cutting Ltd.',
    },
  ];
}

/** Returns invented entries, one a day up to `LAST_DATE`. Those without hours have a receipt. */
export function createSampleEntries(
  { province, tenureId }: ClaimKey,
  entryCount: number,
): WorkEntry[] {
  const templates = listTemplates(province);
  return Array.from({ length: entryCount }, (_, index) => {
    const template = templates[index % templates.length];
    return {
      kind: 'work-entry',
      id: randomUUID(),
      province,
      tenureId,
      createdAt: `${LAST_DATE}T20:00:00.000Z`,
      updatedAt: `${LAST_DATE}T20:00:00.000Z`,
      isConflictCopy: false,
      photoIds: template?.hours ? [] : [randomUUID()],
      date: addDays(LAST_DATE, index + 1 - entryCount),
      category: 'other',
      hours: 0,
      costCents: 0,
      quantity: null,
      unit: null,
      description: '',
      workers: '',
      observations: '',
      samples: '',
      ...template,
    };
  });
}

/** Draws a till receipt with the size and the grain of a phone's photo. */
function drawReceiptPhoto(): Promise<Buffer> {
  const lines = [
    'SAMPLE SUPPLY LTD.',
    '',
    'Sample bags   38.00',
    'Flagging tape 17.18',
    'Tax            7.17',
    '',
    'TOTAL         62.35',
  ];
  const texts = lines.map(
    (line, index) => `<text x="400" y="${420 + 150 * index}" xml:space="preserve">${line}</text>`,
  );
  const svg = `<svg width="1536" height="2048" font-family="monospace" font-size="64"><rect x="320" y="200" width="900" height="1600" fill="#f4f1e8"/>${texts.join('')}</svg>`;
  const noise = { type: 'gaussian', mean: 110, sigma: 10 } as const;
  return sharp({ create: { width: 1536, height: 2048, channels: 3, background: '#000', noise } })
    .composite([{ input: Buffer.from(svg) }])
    .jpeg({ quality: 80 })
    .toBuffer();
}

/** Stores `entries` and their receipts as a Pro user's phone would. */
export async function insertSampleEntries(
  backend: Pick<Dependencies, 'database' | 'clock' | 'settings'>,
  userId: string,
  entries: WorkEntry[],
): Promise<void> {
  const revisions = entries.map((item) => ({ id: item.id, item, changeIds: [randomUUID()] }));
  await pushRevisions(backend, { id: userId, isPro: true }, revisions);
  const jpeg = await drawReceiptPhoto();
  for (const { id, kind, photoIds } of entries)
    for (const photoId of photoIds)
      await writePhoto(backend, { userId, kind, itemId: id, photoId }, jpeg);
}
