import {
  PROVINCE_CODES,
  provinceCodeSchema,
  type ProvinceCode,
} from '@mining-claims/core/provinces/province-config';
import { calendarDateSchema, type CalendarDate } from '@mining-claims/core/time/calendar-date';
import { InvalidArgumentError, type Command } from 'commander';
import type { Dependencies } from '../dependencies';
import { getImportJobName } from '../jobs/job-definitions';
import { printJobOutcomes } from '../jobs/print-job-outcomes';
import { runJob } from '../jobs/run-job';
import { importProvince, listImportableLayerIds } from './import-province';

interface ImportCommandOptions {
  province: ProvinceCode;
  layer?: string;
  file?: string;
  date?: CalendarDate;
  allowRowCountDecrease?: boolean;
}

function parseProvince(text: string): ProvinceCode {
  const { data: province } = provinceCodeSchema.safeParse(text.toUpperCase());
  if (!province) throw new InvalidArgumentError(`It must be one of ${PROVINCE_CODES.join(', ')}.`);
  return province;
}

function parseDate(text: string): CalendarDate {
  if (!calendarDateSchema.safeParse(text).success)
    throw new InvalidArgumentError('It must be a date written as YYYY-MM-DD.');
  return text;
}

/** An empty value, as from an unset shell variable, must not select the live services. */
function parseFile(text: string): string {
  if (text.trim() === '') throw new InvalidArgumentError('It must be a path or a URL.');
  return text;
}

export function registerImportCommands(program: Command, dependencies: Dependencies): void {
  program
    .command('import')
    .description("import a province's layers and build its tiles; prints one JSON line a layer")
    .requiredOption('--province <code>', PROVINCE_CODES.join(', '), parseProvince)
    .option('--layer <id>', 'import this layer alone (default with --file: claims)')
    .option('--file <path>', "a file or URL to read in place of the publisher's service", parseFile)
    .option('--date <YYYY-MM-DD>', 'the date of the data (default: today)', parseDate)
    .option('--allow-row-count-decrease', 'accept a row count that fell by more than 5%')
    .action(async (options: ImportCommandOptions, command: Command) => {
      const { province, layer, file, date, allowRowCountDecrease } = options;
      const layerIds = listImportableLayerIds(province);
      if (layer !== undefined && !layerIds.includes(layer))
        command.error(`error: --layer must be one of ${layerIds.join(', ')}, received ${layer}`);
      const outcome = await runJob(dependencies, {
        name: `manual-${getImportJobName(province)}`,
        run: () =>
          importProvince(dependencies, province, {
            layerId: layer,
            file,
            importDate: date,
            allowRowCountDecrease,
          }),
      });
      printJobOutcomes([outcome]);
    });
}
