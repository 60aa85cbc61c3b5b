import { estimateRequiredWork } from '@mining-claims/core/staking/required-work';
import { Command } from 'commander';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { createTemporaryBackend } from '../../../dev/server/create-temporary-backend';
import { createTestServer } from '../../../test/support/backend';
import { buildClaim } from '../../../test/support/records';
import { registerProspectingCommands } from './commands';
import { getFeeTable } from './fee-repository';

async function runSetFee(backend, commandLine) {
  const program = new Command().exitOverride().configureOutput({ writeErr() {} });
  registerProspectingCommands(program, backend);
  const log = vi.spyOn(console, 'log').mockImplementation(() => {});
  onTestFinished(() => log.mockRestore());
  await program.parseAsync(['set-fee', ...commandLine.split(' ')], { from: 'user' });
}

async function requestStakingFees(server, province) {
  const response = await server.inject(`/provinces/${province}/fees`);
  return response.json().fees.filter(({ kind }) => kind === 'staking');
}

describe('with the initial fee table', () => {
  let backend;
  beforeAll(async () => {
    backend = await createTemporaryBackend(process.env.TEMPLATE_DATABASE_URL);
  });
  afterAll(() => backend.dispose());

  async function estimateWork(overrides, claimYear) {
    const claim = buildClaim({
      columnCount: 2,
      areaHectares: 40,
      issuedAt: '2020-03-11',
      ...overrides,
    });
    return estimateRequiredWork(
      await getFeeTable(backend.database, claim.province),
      claim,
      claimYear,
    );
  }

  test.each([
    ['2 cells × $400', 80_000, {}],
    ['2 cells × $200', 40_000, { typeLabel: 'Boundary cell mining claim' }],
    ['2 cells × $400', 80_000, { province: 'NS', expiresAt: '2030-04-08' }],
    ['2 cells × $600', 120_000, { province: 'NS', expiresAt: '2032-03-11' }],
    ['40.0 ha × $5', 20_000, { province: 'BC', expiresAt: '2022-03-11' }],
    ['40.0 ha × $10', 40_000, { province: 'BC', expiresAt: '2023-03-11' }],
    ['40.0 ha × $20', 80_000, { province: 'BC', expiresAt: '2027-03-11' }],
    ['40.0 ha × $20', 80_000, { province: 'BC', expiresAt: '2021-03-11', tenureRight: 'placer' }],
  ])('the work is %s = %i cents for %j', async (basis, amountCents, overrides) => {
    expect(await estimateWork(overrides)).toMatchObject({ basis, amountCents });
  });

  test('a given claim year replaces the computed one', async () => {
    expect((await estimateWork({ province: 'BC' }, 5)).basis).toBe('40.0 ha × $15');
  });

  test("Nova Scotia's work is unconfirmed", async () => {
    expect((await estimateWork({ province: 'NS' })).isConfirmed).toBe(false);
  });

  test.each([{ kind: 'lease' }, { expiresAt: null }, { removedAt: '2027-01-05' }])(
    'no work is due for %j',
    async (overrides) => {
      expect(await estimateWork(overrides)).toBeNull();
    },
  );

  test.each([
    ['--province ON --amount 1,75', /dollars without separators/],
    ['--province ON --amount -5', /dollars without separators/],
    ['--province ON --right placer --amount 5', /--right must be mineral in ON/],
    ['--province ON', /--amount or --remove/],
    ['--province ON --remove', /--tier-start above 1/],
  ])('set-fee refuses %s', async (commandLine, expectedMessage) => {
    await expect(runSetFee(backend, commandLine)).rejects.toThrow(expectedMessage);
  });
});

test('set-fee changes the amount and the date that the route gives', async () => {
  const { backend, server } = await createTestServer();
  const clock = { getNow: () => new Date('2027-04-01T15:00:00Z') };

  await runSetFee({ ...backend, clock }, '--province NS --amount 19.99');

  expect(await requestStakingFees(server, 'NS')).toMatchObject([
    { amountCents: 1999, isConfirmed: true, updatedOn: '2027-04-01' },
  ]);
});

test('set-fee removes only the named tier', async () => {
  const { backend, server } = await createTestServer();
  await runSetFee(backend, '--province NS --tier-start 11 --amount 15');
  await runSetFee(backend, '--province NS --tier-start 26 --amount 20');

  await runSetFee(backend, '--province NS --tier-start 11 --remove');

  expect(await requestStakingFees(server, 'NS')).toMatchObject([
    { tierStart: 1 },
    { tierStart: 26 },
  ]);
});
