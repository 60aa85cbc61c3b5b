import {
  cpSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { ROOT_DIRECTORY, runExpo } from '../../dev/expo-cli';

const APP_DIRECTORY = path.join(ROOT_DIRECTORY, 'app');
const PLATFORMS = ['ios', 'android'];
const outputDirectory = mkdtempSync(path.join(tmpdir(), 'mining-claims-build-'));

afterAll(() => rmSync(outputDirectory, { recursive: true, force: true }));

describe('the exported bundles', () => {
  const exportDirectory = path.join(outputDirectory, 'export');

  function listSourcePaths(platform) {
    const bundleDirectory = path.join(exportDirectory, '_expo/static/js', platform);
    const mapName = readdirSync(bundleDirectory).find((fileName) => fileName.endsWith('.map'));
    return JSON.parse(readFileSync(path.join(bundleDirectory, mapName), 'utf8')).sources;
  }

  beforeAll(async () => {
    const platformFlags = PLATFORMS.flatMap((platform) => ['--platform', platform]);
    // The Hermes compiler is not published for Linux on Arm.
    const bytecodeFlags =
      process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
    await runExpo(
      APP_DIRECTORY,
      [
        'export',
        '--source-maps',
        '--output-dir',
        exportDirectory,
        ...platformFlags,
        ...bytecodeFlags,
      ],
      { EXPO_PUBLIC_API_URL: 'https://api.example.com' },
    );
  });

  test.each(PLATFORMS)('contain the native map adapter on %s', (platform) => {
    expect(listSourcePaths(platform)).toContain(
      '/app/src/platform/native/mapbox/MapboxMapView.tsx',
    );
  });

  test.each(PLATFORMS)(
    'contain nothing from dev/, test/, server/ or the preview on %s',
    (platform) => {
      expect(
        listSourcePaths(platform).filter((sourcePath) =>
          /^\/(dev|test|server)\/|maplibre|react-native-web/.test(sourcePath),
        ),
      ).toEqual([]);
    },
  );
});

describe('the generated native projects', () => {
  const projectDirectory = path.join(outputDirectory, 'project');
  const readProjectFile = (filePath) => readFileSync(path.join(projectDirectory, filePath), 'utf8');

  beforeAll(async () => {
    mkdirSync(projectDirectory);
    for (const name of ['app.config.ts', 'package.json', 'assets'])
      cpSync(path.join(APP_DIRECTORY, name), path.join(projectDirectory, name), {
        recursive: true,
      });
    // Beside the project, as in the workspace: autolinking takes every module of a project's own node_modules.
    symlinkSync(
      path.join(ROOT_DIRECTORY, 'node_modules'),
      path.join(outputDirectory, 'node_modules'),
    );
    await runExpo(projectDirectory, ['prebuild', '--no-install']);
  });

  test('request exactly the Android permissions that the app uses', () => {
    const { manifest } = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' }).parse(
      readProjectFile('android/app/src/main/AndroidManifest.xml'),
    );

    const permissions = manifest['uses-permission']
      .filter((element) => element['tools:node'] !== 'remove')
      .map((element) => element['android:name'].split('.').at(-1));

    expect(permissions.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'BILLING',
      'CAMERA',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'READ_CALENDAR',
      'VIBRATE',
      'WRITE_CALENDAR',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('state exactly the iOS purposes that the app has', () => {
    const purposeKeys = readProjectFile('ios/MiningClaimsMap/Info.plist').match(
      /NS\w+UsageDescription/g,
    );

    expect(purposeKeys.sort()).toEqual([
      'NSCalendarsFullAccessUsageDescription',
      'NSCalendarsUsageDescription',
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test('have an iOS privacy manifest', () => {
    expect(readProjectFile('ios/MiningClaimsMap/PrivacyInfo.xcprivacy')).toContain(
      'NSPrivacyCollectedDataTypePreciseLocation',
    );
  });
});
