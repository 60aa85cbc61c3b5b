import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import { findSkipReason } from '../import/source-refresh';
import type { SourceArchiveTable } from '../import/tables';
import { listFeatureSources } from '../sources/layers/feature-sources';
import { readSource, type SourceContents } from '../sources/read-source';
import { relocateSource, resolveLocation } from '../sources/resolve-location';
import type { SourceAccess } from '../sources/source-access';
import type { FeatureSource, SourceLocation } from '../sources/source-definition';

export interface LocatedSource {
  source: FeatureSource;
  location: SourceLocation;
}

export type OpenedSource = LocatedSource & { contents: SourceContents };

export function listLayerSources(province: ProvinceCode, layerId: string): FeatureSource[] {
  return listFeatureSources(province).filter((source) => source.layerId === layerId);
}

/** An archive can hold every source of a layer. Any other file is parsed by the first source. */
export function locateInFile(sources: FeatureSource[], filePath: string): LocatedSource[] {
  const isArchive =
    /\.zip$/i.test(filePath) && sources.every(({ location }) => location.protocol === 'file');
  return (isArchive ? sources : sources.slice(0, 1)).map((source) => ({
    source,
    location: relocateSource(source.location, filePath),
  }));
}

/** An `operator` source without a URL is left out, unless the layer has no other source. */
export function locateSources(
  sources: FeatureSource[],
  sourceAccess: SourceAccess,
): LocatedSource[] {
  const located = sources.map((source) => ({
    source,
    location: resolveLocation(source, sourceAccess),
  }));
  const readable = located.filter(({ location }) => location.protocol !== 'operator');
  return readable.length > 0 ? readable : located;
}

/** A layer imports whole or not at all, so one source that cannot be read skips it. */
export function findLayerSkipReason(
  sources: LocatedSource[],
  sourceAccess: SourceAccess,
): string | undefined {
  return sources.flatMap(({ source }) => findSkipReason(source, sourceAccess) ?? [])[0];
}

/** Adds the source's ID to the message, since a layer can have several. The error keeps its class. */
export function prefixSourceId(error: unknown, source: FeatureSource): unknown {
  if (error instanceof Error && !(error instanceof DOMException))
    error.message = `${source.id}: ${error.message}`;
  return error;
}

/** Reads each source's metadata. No row is downloaded yet. */
export async function openSources(
  sources: LocatedSource[],
  options: { sourceAccess: SourceAccess; signal?: AbortSignal },
): Promise<OpenedSource[]> {
  const opened: OpenedSource[] = [];
  for (const { source, location } of sources) {
    try {
      const { requiredFields } = source;
      const contents = await readSource(location, { ...options, requiredFields });
      opened.push({ source, location, contents });
    } catch (error) {
      throw prefixSourceId(error, source);
    }
  }
  return opened;
}

/** Call it after the rows are read. */
export function listArchives(sources: OpenedSource[]): SourceArchiveTable[] {
  return sources.flatMap(({ source, contents }) => {
    const archiveDate = contents.getArchiveDate();
    return archiveDate ? { sourceId: source.id, archiveDate } : [];
  });
}
