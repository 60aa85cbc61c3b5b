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
const EXPORT_TIMEOUT_MS = 900_000;
const outputDirectory = mkdtempSync(path.join(tmpdir(), 'mining-claims-build-'));

afterAll(() => rmSync(outputDirectory, { recursive: true, force: true }));

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  let sourcePaths;

  beforeAll(async () => {
    const exportDirectory = path.join(outputDirectory, platform);
    // The Hermes compiler is not published for Linux on Arm.
    const bytecodeFlags =
      process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
    await runExpo(
      APP_DIRECTORY,
      [
        'export',
        '--platform',
        platform,
        '--source-maps',
        '--output-dir',
        exportDirectory,
        ...bytecodeFlags,
      ],
      { EXPO_PUBLIC_API_URL: 'https://api.example.com' },
    );
    const mapPath = readdirSync(exportDirectory, { recursive: true }).find((filePath) =>
      filePath.endsWith('.map'),
    );
    sourcePaths = JSON.parse(readFileSync(path.join(exportDirectory, mapPath), 'utf8')).sources;
  }, EXPORT_TIMEOUT_MS);

  test('contains the native map adapter', () => {
    expect(sourcePaths).toContain('/app/src/platform/native/mapbox/MapboxMapView.tsx');
  });

  test('contains nothing from dev/, test/, server/ or the preview', () => {
    expect(
      sourcePaths.filter((sourcePath) =>
        /^\/(dev|test|server)\/|maplibre|react-native-web/.test(sourcePath),
      ),
    ).toEqual([]);
  });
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
