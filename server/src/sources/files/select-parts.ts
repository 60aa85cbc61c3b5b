import { SourceError } from '../source-error';

/** Selects archive members or GeoPackage tables. Without `pattern`, there must be exactly one. */
export function selectParts<Part extends { name: string }>(
  parts: Part[],
  pattern?: RegExp,
): Part[] {
  if (parts.length === 0)
    throw new SourceError('The file holds no shapefile, GeoPackage table, GeoJSON or CSV file');
  const names = parts.map(({ name }) => name).join(', ');
  if (!pattern) {
    if (parts.length === 1) return parts;
    throw new SourceError(
      `The file holds several layers. Add #NAME to its URL or path to choose one of: ${names}`,
    );
  }
  const matchingParts = parts.filter(({ name }) => pattern.test(name));
  if (matchingParts.length > 0) return matchingParts;
  throw new SourceError(`No layer of the file matches ${pattern}. It holds: ${names}`);
}
