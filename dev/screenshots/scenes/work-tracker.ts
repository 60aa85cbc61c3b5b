import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import type { WorkEntry } from '@mining-claims/core/saved-items/saved-item';
import {
  buildTrackedClaim,
  buildWorkEntry,
  insertSavedItems,
} from '../../../test/support/saved-items';
import { createSampleEntries, insertSampleEntries } from '../../work-samples/sample-entries';
import type { Scene, SceneContext } from '../scene';

/** Returns the first claim that is due on or after `dueDate`. */
async function findTenureId(
  { backend }: SceneContext,
  province: ProvinceCode,
  dueDate: string,
): Promise<string> {
  const { tenureId } = await backend.database
    .selectFrom('claims')
    .select('tenureId')
    .where('province', '=', province)
    .where('kind', '=', 'claim')
    .where('removedAt', 'is', null)
    .where('expiresAt', '>=', dueDate)
    .orderBy('expiresAt')
    .orderBy('tenureId')
    .executeTakeFirstOrThrow();
  return tenureId;
}

async function seedEntries(context: SceneContext): Promise<void> {
  const createEntries = async (
    province: ProvinceCode,
    dueDate: string,
    entryCount: number,
  ): Promise<WorkEntry[]> =>
    createSampleEntries(
      { province, tenureId: await findTenureId(context, province, dueDate) },
      entryCount,
    );
  const novaScotiaEntries = await createEntries('NS', '2027-03-01', 7);
  await insertSampleEntries(context.backend, context.userId, [
    ...novaScotiaEntries.map((entry, index) =>
      index === 0 ? { ...entry, date: '2023-08-14' } : entry,
    ),
    ...(await createEntries('ON', '2027-09-01', 4)),
    ...(await createEntries('BC', '2028-06-01', 1)),
  ]);
}

async function openTracker({ press }: SceneContext): Promise<void> {
  await press('Tools');
  await press('Work tracker');
}

export const scenes: Scene[] = [
  {
    name: 'work-first-entry',
    user: 'pro',
    async run(context) {
      const { page, press, fill, setOnline, capture } = context;
      await openTracker(context);
      await capture('work-tracker-empty');
      await press('Add a claim');
      await fill('Claim number', '99999999');
      await press('Add claim');
      await page.getByText('Check the number').waitFor();
      await capture('work-add-claim-unknown');
      await fill('Claim number', await findTenureId(context, 'ON', '2027-03-01'));
      await press('Add claim');
      await page.getByText('to go').last().waitFor();
      await capture('work-record-empty');
      await setOnline(false);
      await press('Add entry');
      await press(/^Date/);
      await capture('work-editor-date');
      await press(/^8 Jan 2027/);
      await fill('Cost', '1.234');
      await fill('Description', 'Traversed the north boundary');
      await press('Save entry');
      await capture('work-editor-invalid');
      await fill('Cost', '250');
      await press('Save entry');
      await press('Add entry');
      await fill('Hours', '4');
      await press('Close');
      await capture('work-editor-close');
      await press('Keep draft');
      await capture('work-record-offline');
    },
  },
  {
    name: 'work-record',
    user: 'pro',
    prepare: seedEntries,
    async run(context) {
      const { page, press, fill, capture } = context;
      await openTracker(context);
      await page.getByText('to go').first().waitFor();
      await capture('work-tracker');
      await press(/^Licence/);
      await capture('work-record');
      await press('Assays');
      await capture('work-editor');
      await press(/^Category/);
      await capture('work-editor-category');
      await press('Close');
      await press('Close');
      await press('Adjust');
      await capture('work-record-adjust');
      await press('Close');
      await press(/^Totals/);
      await capture('work-record-totals');
      await press(/^Forms/);
      await capture('work-record-worksheets');
      await press('Form 10');
      await fill('Name', 'Sample Minerals Ltd.');
      await capture('work-worksheet');
      await page.route('**/worksheets/*', (route) => route.abort());
      await press('Make the PDF');
      await page.getByText('No PDF was made').waitFor();
      await capture('work-worksheet-failed');
    },
  },
  {
    name: 'work-loading',
    user: 'pro',
    prepare: seedEntries,
    async run(context) {
      const { page, press, capture } = context;
      // A route that is never answered keeps the request pending.
      await page.route('**/provinces/*/claims/*', () => {});
      await openTracker(context);
      await page.getByText(/^Licence/).waitFor();
      await capture('work-tracker-loading');
      // The restart gives the requests a new timeout.
      await page.reload();
      await openTracker(context);
      await press(/^Licence/);
      await capture('work-record-loading');
      await page.getByText('Couldn’t load what this claim needs').waitFor();
      await capture('work-record-failed');
    },
  },
  {
    name: 'work-review',
    user: 'pro',
    async prepare(context) {
      const claimKey = {
        province: 'ON',
        tenureId: await findTenureId(context, 'ON', '2028-03-01'),
      } as const;
      await insertSavedItems(context.backend, context.userId, [
        buildTrackedClaim({ ...claimKey, reviewedDueDate: '2027-03-01' }),
        buildWorkEntry(claimKey),
        buildWorkEntry({ ...claimKey, costCents: 27_500, isConflictCopy: true }),
      ]);
    },
    async run(context) {
      await openTracker(context);
      await context.press('Due date moved');
      await context.capture('work-record-review');
    },
  },
  {
    name: 'work-locked',
    user: 'free',
    async run(context) {
      await openTracker(context);
      await context.capture('work-tracker-locked');
    },
  },
  {
    name: 'work-lapsed',
    user: 'free',
    prepare: seedEntries,
    async run(context) {
      await openTracker(context);
      await context.page.getByText('Pro has ended').waitFor();
      await context.capture('work-tracker-lapsed');
    },
  },
];
