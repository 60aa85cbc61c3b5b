import { emailSchema } from '@mining-claims/core/accounts/credentials';
import { InvalidArgumentError, type Command } from 'commander';
import { getAccount } from '../accounts/account';
import { findUserByEmail } from '../accounts/user-repository';
import type { Dependencies } from '../dependencies';
import { grantPro } from './subscription-repository';

const MAX_GRANT_DAYS = 36_500;

function parseDayCount(text: string): number {
  if (!/^\d+$/.test(text) || Number(text) > MAX_GRANT_DAYS)
    throw new InvalidArgumentError(`Expected an integer from 0 to ${MAX_GRANT_DAYS}.`);
  return Number(text);
}

function parseEmail(text: string): string {
  const { data: email } = emailSchema.safeParse(text);
  if (!email) throw new InvalidArgumentError('Expected an e-mail address.');
  return email;
}

export function registerBillingCommands(program: Command, dependencies: Dependencies): void {
  program
    .command('grant-pro')
    .description('give an account Pro without a purchase, and print the user as JSON')
    .requiredOption('--email <address>', 'the address of an existing account', parseEmail)
    .option('--days <count>', 'days from now; 0 ends an earlier grant', parseDayCount, 365)
    .action(async ({ email, days }: { email: string; days: number }) => {
      const { database, clock } = dependencies;
      const user = await findUserByEmail(database, email);
      if (!user) throw new Error(`No account has the address ${email}`);
      await grantPro(database, user.id, new Date(clock.getNow().getTime() + days * 86_400_000));
      console.log(JSON.stringify((await getAccount(dependencies, user.id)).user));
    });
}
