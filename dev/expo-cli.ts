import { execFile } from 'node:child_process';
import { cp } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '..');
export const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/preview');
export const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Keeps the Expo CLI off the network, and from opening windows of its own. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_DEPENDENCY_VALIDATION: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

/** Metro cannot bundle these workers and WebAssembly modules, so the preview serves them as files. */
const VENDOR_PATHS = ['maplibre-gl/dist', '@sqlite.org/sqlite-wasm/dist'];

export async function copyPreviewVendorFiles(): Promise<void> {
  const vendorDirectory = path.join(PREVIEW_DIRECTORY, 'public/vendor');
  const isRuntimeFile = (filePath: string): boolean => !/-dev\.|\.map$|\.d\.m?ts$/.test(filePath);
  for (const vendorPath of VENDOR_PATHS)
    await cp(path.join(ROOT_DIRECTORY, 'node_modules', vendorPath), vendorDirectory, {
      recursive: true,
      filter: isRuntimeFile,
    });
}

/** Runs the Expo CLI to completion and returns its standard output. */
export async function runExpo(
  projectDirectory: string,
  args: string[],
  environment: NodeJS.ProcessEnv = {},
): Promise<string> {
  const env = {
    ...process.env,
    ...EXPO_ENVIRONMENT,
    CI: '1',
    NODE_ENV: 'production',
    ...environment,
  };
  const { stdout } = await promisify(execFile)(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: projectDirectory,
    env,
    maxBuffer: Infinity,
  });
  return stdout;
}
