import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { GLYPH_FILES } from '../../../../assets/glyphs';

export const OWN_STYLE_FONT = 'NotoSans';

/**
 * Returns an empty style, as JSON, that has no remote URL. Mapbox reads glyphs from a URL
 * template, so the bundled ones are first copied to files that the template can name.
 */
export async function prepareOwnStyle(): Promise<string> {
  const glyphDirectory = new Directory(Paths.cache, 'glyphs');
  const fontDirectory = new Directory(glyphDirectory, OWN_STYLE_FONT);
  fontDirectory.create({ intermediates: true, idempotent: true });
  for (const [range, module] of Object.entries(GLYPH_FILES)) {
    const { localUri, uri } = await Asset.fromModule(module).downloadAsync();
    await new File(localUri ?? uri).copy(new File(fontDirectory, `${range}.pbf`), {
      overwrite: true,
    });
  }
  const glyphs = `${glyphDirectory.uri.replace(/\/$/, '')}/{fontstack}/{range}.pbf`;
  return JSON.stringify({ version: 8, glyphs, sources: {}, layers: [] });
}
