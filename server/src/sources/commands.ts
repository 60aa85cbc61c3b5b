import { PROVINCE_CODES, type ProvinceCode } from '@mining-claims/core/provinces/province-config';
import { getProvinceDate } from '@mining-claims/core/provinces/provinces';
import { Option, type Command } from 'commander';
import type { Dependencies } from '../dependencies';
import { checkSource } from './check-source';
import { listSources } from './list-sources';

interface CheckSourcesOptions {
  province?: ProvinceCode;
  source?: string;
}

export function registerSourceCommands(
  program: Command,
  { sourceAccess, clock }: Pick<Dependencies, 'sourceAccess' | 'clock'>,
): void {
  program
    .command('check-sources')
    .description(
      "compare each source with its expected fields, and cell labels with the registry's",
    )
    .addOption(new Option('--province <code>', 'check one province').choices(PROVINCE_CODES))
    .option('--source <id>', 'check one source')
    .action(async (options: CheckSourcesOptions) => {
      const selection = (options.province ? [options.province] : PROVINCE_CODES)
        .flatMap((province) => listSources(province).map((source) => ({ province, source })))
        .filter(({ source }) => source.id === (options.source ?? source.id));
      if (selection.length === 0) throw new Error(`--source names no source: ${options.source}`);

      for (const { province, source } of selection) {
        const today = getProvinceDate(province, clock.getNow());
        const check = await checkSource(province, source, sourceAccess, today);
        console.log(JSON.stringify(check));
        if (check.status === 'mismatch' || check.status === 'failed') process.exitCode = 1;
      }
    });
}
