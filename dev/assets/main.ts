import path from 'node:path';
import { ROOT_DIRECTORY } from '../expo-cli';
import { generateBaseGeography } from './generate-base-geography';
import { generateIcons } from './generate-icons';
import { generateMapImages } from './generate-map-images';
import { generateNeighbourOutlines } from './generate-neighbour-outlines';

const assetDirectory = path.join(ROOT_DIRECTORY, 'app/assets');
await generateMapImages(assetDirectory);
await generateBaseGeography(assetDirectory);
await generateIcons(assetDirectory);
await generateNeighbourOutlines(
  path.join(ROOT_DIRECTORY, 'core/src/provinces/neighbour-outlines.json'),
);
