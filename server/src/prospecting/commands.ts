import { tenureRightSchema, type TenureRight } from '@mining-claims/core/claims/claim';
import { PROVINCE_CODES, type ProvinceCode } from '@mining-claims/core/provinces/province-config';
import { getProvinceDate, PROVINCES } from '@mining-claims/core/provinces/provinces';
import { feeKindSchema, type FeeKind } from '@mining-claims/core/staking/fee-table';
import { InvalidArgumentError, Option, type Command } from 'commander';
import type { Dependencies } from '../dependencies';
import { deleteFee, getFeeTable, upsertFee } from './fee-repository';

interface SetFeeOptions {
  province: ProvinceCode;
  kind: FeeKind;
  right: TenureRight;
  tierStart: number;
  /** In cents. */
  amount?: number;
  unconfirmed?: boolean;
  remove?: boolean;
}

function parseCents(text: string): number {
  if (!/^\$?\d{1,6}(\.\d{1,2})?$/.test(text))
    throw new InvalidArgumentError('It must be dollars without separators, such as 50 or 1.75.');
  return Math.round(100 * Number(text.replace('$', '')));
}

function parseTierStart(text: string): number {
  if (!/^[1-9]\d{0,2}$/.test(text))
    throw new InvalidArgumentError('It must be an integer from 1 to 999.');
  return Number(text);
}

async function setFee(
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
  { province, kind, right, tierStart, amount, unconfirmed, remove }: SetFeeOptions,
): Promise<void> {
  const { tenureRights } = PROVINCES[province];
  if (!tenureRights.includes(right))
    throw new Error(
      `--right must be ${tenureRights.join(' or ')} in ${province}, received ${right}`,
    );
  const tier = { kind, tenureRight: right, tierStart };
  if (remove) {
    if (tierStart === 1) throw new Error('--remove needs a --tier-start above 1');
    if (!(await deleteFee(database, province, tier)))
      throw new Error(`${province} has no ${right} ${kind} tier with --tier-start ${tierStart}`);
    return;
  }
  if (amount === undefined) throw new Error('Either --amount or --remove is required');
  await upsertFee(database, province, {
    ...tier,
    amountCents: amount,
    isConfirmed: !unconfirmed,
    updatedOn: getProvinceDate(province, clock.getNow()),
  });
}

export function registerProspectingCommands(
  program: Command,
  dependencies: Pick<Dependencies, 'database' | 'clock'>,
): void {
  program
    .command('set-fee')
    .description("set one amount of a province's fee table, and print the table")
    .addOption(new Option('--province <code>').choices(PROVINCE_CODES).makeOptionMandatory())
    .addOption(new Option('--kind <kind>').choices(feeKindSchema.options).default('staking'))
    .addOption(new Option('--right <right>').choices(tenureRightSchema.options).default('mineral'))
    .option('--amount <dollars>', "for each cell or hectare, by the table's unit", parseCents)
    .option(
      '--tier-start <number>',
      'the cell count (staking) or claim year (work)',
      parseTierStart,
      1,
    )
    .option('--unconfirmed', 'the amount is not from an official source')
    .addOption(new Option('--remove', 'delete the tier').conflicts('amount'))
    .action(async (options: SetFeeOptions) => {
      await setFee(dependencies, options);
      console.log(JSON.stringify(await getFeeTable(dependencies.database, options.province)));
    });
}
