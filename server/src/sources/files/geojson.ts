import { z } from 'zod';
import type { SourceRow } from '../source-definition';
import { SourceError } from '../source-error';
import { convertFeatures, createRowConverter, type RowConverter } from '../source-row';
import { decodeText, type ByteStream } from './decode-text';
import { getNamedProjection } from './projection';
import { splitFeatureCollection } from './split-feature-collection';

/** GDAL, QGIS and GeoServer still write the `crs` member that RFC 7946 removed. */
const crsSchema = z.object({ properties: z.object({ name: z.string() }) });
const truncatedReplySchema = z.object({ exceededTransferLimit: z.literal(true) });

export async function* readGeoJson(bytes: ByteStream): AsyncGenerator<SourceRow[]> {
  let convertRow: RowConverter | undefined;
  for await (const { members, features } of splitFeatureCollection(decodeText(bytes))) {
    if (
      [members, members.properties].some((value) => truncatedReplySchema.safeParse(value).success)
    )
      throw new SourceError(
        'The file is one page of an ArcGIS query (exceededTransferLimit), not the whole layer',
      );
    const crsName = crsSchema.safeParse(members.crs).data?.properties.name;
    convertRow ??= createRowConverter(crsName ? getNamedProjection(crsName) : undefined);
    yield convertFeatures(features, convertRow);
  }
}
