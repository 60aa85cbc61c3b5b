import { toBoundsPolygon } from '@mining-claims/core/geometry/bounds';
import type { AreaGeometry } from '@mining-claims/core/geometry/types';
import {
  PROVINCE_CODES,
  provinceCodeSchema,
  type ProvinceCode,
} from '@mining-claims/core/provinces/province-config';
import { calendarDateSchema, type CalendarDate } from '@mining-claims/core/time/calendar-date';
import { InvalidArgumentError, Option, type Command } from 'commander';
import type { Dependencies } from '../dependencies';
import { getImportJobName } from '../jobs/job-definitions';
import { printJobOutcomes } from '../jobs/print-job-outcomes';
import { runJob } from '../jobs/run-job';
import { importProvince, listImportableLayerIds } from './import-province';
import { locateTitle } from './tenure/locate-title';
import { resolveUnlocatedTitle } from './tenure/unlocated-title-repository';

interface ImportCommandOptions {
  province: ProvinceCode;
  layer?: string;
  file?: string;
  date?: CalendarDate;
  allowRowCountDecrease?: boolean;
}

interface ResolveTitleOptions {
  province: ProvinceCode;
  tenureId: string;
  bounds?: AreaGeometry;
  dismiss?: boolean;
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

function parseRectangle(text: string): AreaGeometry {
  const [west = NaN, south = NaN, east = NaN, north = NaN, ...rest] = text.split(',').map(Number);
  if (!(west < east && south < north) || rest.length > 0)
    throw new InvalidArgumentError(
      'It must be WEST,SOUTH,EAST,NORTH in decimal degrees, such as -81.34,48.5,-81.32,48.51.',
    );
  return toBoundsPolygon([west, south, east, north]);
}

/** An empty value, as from an unset shell variable, must not select the live services. */
function parseFile(text: string): string {
  if (text.trim() === '') throw new InvalidArgumentError('It must be a path or a URL.');
  return text;
}

function registerImportCommand(program: Command, dependencies: Dependencies): void {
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

function registerResolveTitleCommand(program: Command, dependencies: Dependencies): void {
  program
    .command('resolve-title')
    .description('say where a title without a usable polygon lies, for the next import')
    .requiredOption('--province <code>', PROVINCE_CODES.join(', '), parseProvince)
    .requiredOption('--tenure-id <id>', "as the import's message names it")
    .option('--bounds <west,south,east,north>', 'a rectangle around the title', parseRectangle)
    .addOption(
      new Option('--dismiss', 'it holds only the ground already drawn').conflicts('bounds'),
    )
    .action(async (options: ResolveTitleOptions, command: Command) => {
      const { province, tenureId, bounds, dismiss } = options;
      if (!bounds && !dismiss) command.error('error: --bounds or --dismiss is required');
      const location = bounds ? locateTitle(province, { geometry: bounds, isLegacy: false }) : null;
      if (!(await resolveUnlocatedTitle(dependencies.database, options, location)))
        command.error(
          `error: --tenure-id must name a title of ${province} without a usable polygon, received ${tenureId}`,
        );
      console.log(
        JSON.stringify({ province, tenureId, cellCount: location?.cellKeys.length ?? 0 }),
      );
    });
}

export function registerImportCommands(program: Command, dependencies: Dependencies): void {
  registerImportCommand(program, dependencies);
  registerResolveTitleCommand(program, dependencies);
}
