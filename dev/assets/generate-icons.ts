import path from 'node:path';
import sharp from 'sharp';

const ICON_SIZE = 1024;
const BACKGROUND = '<rect width="100" height="100" fill="#1E4D3F"/>';
const CELLS = 'M20 20h40v20h20v40H40V60H20z';

/** A block of staking cells with a gold occurrence in it, in a box of 100 units. */
const MARK = `
  <path d="${CELLS}" fill="#0F8B8D"/>
  <path d="M40 20v40h40M20 40h40v40" stroke="#7FD1AE" stroke-width="1.2" fill="none"/>
  <path d="${CELLS}" stroke="#F6F5F0" stroke-width="3.2" stroke-linejoin="round" fill="none"/>
  <path d="M50 35l15 15-15 15-15-15z" fill="#F2A900" stroke="#1E4D3F" stroke-width="2.4" stroke-linejoin="round"/>`;

/** Android tints these, so only their shape counts. */
const MONOCHROME_MARK = `<path d="${CELLS}" stroke="#FFF" stroke-width="6" stroke-linejoin="round" fill="none"/><path d="M50 38l12 12-12 12-12-12z" fill="#FFF"/>`;

/** An adaptive icon is cropped to a circle of 61% of its width. */
function fitAdaptiveIcon(mark: string): string {
  return `<g transform="translate(16 16) scale(0.68)">${mark}</g>`;
}

export async function generateIcons(assetDirectory: string): Promise<void> {
  const icons = [
    { name: 'icon', content: BACKGROUND + MARK, size: ICON_SIZE },
    { name: 'adaptive-icon', content: fitAdaptiveIcon(MARK), size: ICON_SIZE },
    { name: 'monochrome-icon', content: fitAdaptiveIcon(MONOCHROME_MARK), size: ICON_SIZE },
    { name: 'notification-icon', content: MONOCHROME_MARK, size: 96 },
    { name: 'splash-icon', content: MARK, size: ICON_SIZE },
  ];
  for (const { name, content, size } of icons) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">${content}</svg>`;
    await sharp(Buffer.from(svg)).toFile(path.join(assetDirectory, `${name}.png`));
  }
}
