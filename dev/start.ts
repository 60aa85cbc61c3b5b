import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import pRetry from 'p-retry';
import {
  copyPreviewVendorFiles,
  EXPO_CLI_PATH,
  EXPO_ENVIRONMENT,
  PREVIEW_DIRECTORY,
  ROOT_DIRECTORY,
} from './expo-cli';
import {
  DatabaseSetupError,
  ensureDatabase,
  getLocalDatabaseUrl,
  withDatabaseName,
} from './server/local-database';
import { startDevServer, type DevServer } from './server/start-dev-server';

const API_PORT = Number(process.env.PORT || 3000);
const METRO_PORT = Number(process.env.METRO_PORT || 8081);
const PREVIEW_PORT = Number(process.env.PREVIEW_PORT || 8082);
const SHUTDOWN_TIMEOUT_MS = 3000;

const isLive = process.argv.includes('--live');
const lanAddress = Object.values(networkInterfaces())
  .flat()
  .find((address) => address?.family === 'IPv4' && !address.internal)?.address;
const previewUrl = `http://localhost:${PREVIEW_PORT}`;
const localApiUrl = `http://localhost:${API_PORT}`;
const phoneApiUrl = `http://${lanAddress ?? 'localhost'}:${API_PORT}`;

let server: DevServer | undefined;

/** Starts a Metro server that ends with this process, and ends this process if it fails. */
function startMetro(projectDirectory: string, args: string[], apiUrl: string): void {
  const env = { ...process.env, ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: apiUrl };
  const metro = spawn(process.execPath, [EXPO_CLI_PATH, 'start', ...args], {
    cwd: projectDirectory,
    env,
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  process.on('exit', () => metro.kill());
  metro.on('exit', (exitCode) => {
    if (!exitCode) return;
    console.error(
      `Metro exited with code ${exitCode}. If its port is in use, set METRO_PORT or PREVIEW_PORT.`,
    );
    process.exit(exitCode);
  });
}

/** Requests the preview's bundle, so that it is built before the browser asks for it. */
async function buildPreviewBundle(): Promise<void> {
  const html = await pRetry(async () => (await fetch(previewUrl)).text(), {
    retries: 240,
    minTimeout: 500,
    factor: 1,
  });
  const bundlePath = /<script src="(.*?)"/.exec(html)?.[1]?.replaceAll('&amp;', '&');
  const response = await fetch(`${previewUrl}${bundlePath}`);
  const body = await response.text();
  if (!response.ok) throw new Error(`Metro answered ${response.status} for the preview: ${body}`);
}

function printInstructions(): void {
  const tokenStatus = process.env.EXPO_PUBLIC_MAPBOX_TOKEN ? 'is set' : 'is not set yet';
  console.log(`
Ready in ${Math.round(process.uptime())} s. Ctrl-C stops everything.

  Preview  ${previewUrl}  (a right click is a long press)
  API      ${localApiUrl}/openapi.json
  Phone    1. Put a public Mapbox token in .env as EXPO_PUBLIC_MAPBOX_TOKEN (it ${tokenStatus}).
           2. Install a development build: in dev/native, run
              \`npx expo run:android -d --no-bundler\` or \`npx expo run:ios -d --no-bundler\`.
           3. On this network, open http://${lanAddress ?? 'localhost'}:${METRO_PORT} in that build.
              It uses the API at ${phoneApiUrl}.

Mail, with its sign-in codes, and pushes are printed here.${isLive ? '' : ' `npm run dev:night` advances the sample registries by a night.'}
`);
}

/** Exits on SIGINT and SIGTERM, which ends the Metro servers too. */
function exitOnSignals(): void {
  function exitProcess(): void {
    // An import that is cut short leaves the previous data, so it is not waited for.
    setTimeout(() => process.exit(0), SHUTDOWN_TIMEOUT_MS);
    void Promise.resolve(server?.stop()).finally(() => process.exit(0));
  }
  // Under npm, Ctrl-C arrives twice: from the terminal, and forwarded by npm.
  process.on('SIGINT', exitProcess).on('SIGTERM', exitProcess);
}

function describeStartupError(error: unknown): unknown {
  if (error instanceof DatabaseSetupError) return error.message;
  if ((error as NodeJS.ErrnoException).code === 'EADDRINUSE')
    return `Port ${API_PORT} is in use. Stop the program that has it, or set PORT.`;
  return error;
}

async function startDevEnvironment(): Promise<void> {
  console.log('Preparing the database…');
  // Live data has a database of its own, so that sample claims never pass for real ones.
  const sampleDatabaseUrl = getLocalDatabaseUrl();
  const databaseUrl = isLive
    ? withDatabaseName(sampleDatabaseUrl, 'mining_claims_live')
    : sampleDatabaseUrl;
  await ensureDatabase(databaseUrl);

  console.log('Building the preview…');
  await copyPreviewVendorFiles();
  startMetro(
    PREVIEW_DIRECTORY,
    ['--web', '--localhost', '--port', String(PREVIEW_PORT)],
    localApiUrl,
  );

  const previewBundle = buildPreviewBundle();

  const dataDirectory = path.join(ROOT_DIRECTORY, '.data', isLive ? 'live' : 'sample');
  server = await startDevServer({
    databaseUrl,
    dataDirectory,
    port: API_PORT,
    lanAddress,
    isLive,
  });

  const data = server.loadData();
  // A live import takes hours, and the map fills in as it goes.
  await Promise.all([previewBundle, isLive ? null : data]);
  // Last, so that it takes no processor time from the preview.
  startMetro(
    path.join(ROOT_DIRECTORY, 'dev/native'),
    ['--dev-client', '--port', String(METRO_PORT)],
    phoneApiUrl,
  );
  printInstructions();
  await data;
}

exitOnSignals();
try {
  await startDevEnvironment();
} catch (error) {
  console.error(describeStartupError(error));
  process.exit(1);
}
