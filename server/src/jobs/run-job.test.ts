import { describe, expect, test } from 'vitest';
import { createTestBackend } from '../../../test/support/backend';
import { markLayerLoaded } from '../../../test/support/insert-records';
import { insertJobRun, listJobRuns } from './job-repository';
import { reportStaleClaims } from './operator-notices';
import { runJob, runUnattendedJob } from './run-job';

const IDLE_JOB = { name: 'sample', run: async () => {} };
const FAILING_JOB = { name: 'sample', run: () => Promise.reject(new Error('disk is full')) };

async function createOperatedBackend() {
  const backend = await createTestBackend();
  backend.settings.operatorEmail = 'operator@example.com';
  return backend;
}

async function listStatuses({ database }) {
  return (await listJobRuns(database, { limit: 10 })).map((run) => run.status);
}

describe('the job log', () => {
  test('marks the run of a killed process as interrupted', async () => {
    const backend = await createTestBackend();
    await insertJobRun(backend.database, 'sample', backend.clock.getNow());

    await runJob(backend, IDLE_JOB);

    expect(await listStatuses(backend)).toEqual(['succeeded', 'interrupted']);
  });

  test('keeps the failures and the last success of a frequent job', async () => {
    const backend = await createTestBackend();

    for (const job of [IDLE_JOB, FAILING_JOB, IDLE_JOB])
      await runJob(backend, { ...job, isFrequent: true });

    expect(await listStatuses(backend)).toEqual(['succeeded', 'failed']);
  });
});

describe('the operator', () => {
  test('gets one mail a day about a failing job', async () => {
    const backend = await createOperatedBackend();

    for (const instant of ['2027-01-10T08:00Z', '2027-01-10T08:30Z', '2027-01-11T08:00Z']) {
      backend.clock.setNow(instant);
      await runUnattendedJob(backend, FAILING_JOB);
    }

    const mail = {
      to: 'operator@example.com',
      subject: 'Mining Claims Map: the job sample failed',
      text: expect.stringContaining('disk is full'),
    };
    expect(backend.sentMail).toEqual([mail, mail]);
  });

  test('gets the mail at the next failure when sending failed', async () => {
    const backend = await createOperatedBackend();
    const mailer = { sendMail: () => Promise.reject(new Error('SMTP is down')) };
    await runUnattendedJob({ ...backend, mailer }, FAILING_JOB);

    await runUnattendedJob(backend, FAILING_JOB);

    expect(backend.sentMail).toHaveLength(1);
  });

  test.each([
    ['2027-01-12T05:00:00Z', []],
    ['2027-01-12T05:00:01Z', ['Mining Claims Map: Ontario claims are over 36 hours old']],
  ])('at %s is sent %j about claims of 2027-01-10T17:00Z', async (instant, expectedSubjects) => {
    const backend = await createOperatedBackend();
    await markLayerLoaded(backend, 'ON', 'claims');
    backend.clock.setNow(instant);

    await reportStaleClaims(backend);

    expect(backend.sentMail.map((mail) => mail.subject)).toEqual(expectedSubjects);
  });
});
