import { ApiError } from '@mining-claims/core/api/api-error';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import { NetworkError } from '../api/api-client';
import type { GeodataRepository } from '../api/geodata-repository';
import { connectionAtom, servicesAtom, type AppStore } from '../state/services';
import { createPackQueries } from './pack-queries';
import { readablePacksAtom } from './pack-state';
import { hasSlowReplyAtom, probeServer } from './server-speed';

type Query = (province: ProvinceCode, ...parameters: unknown[]) => Promise<unknown>;

type Outcome = 'answered' | 'unavailable' | 'signed-out';

/** When a reply takes longer than this, the server is probed. */
export const OVERDUE_REPLY_MS = 1000;

function classifyError(error: unknown): Outcome {
  if (error instanceof NetworkError) return 'unavailable';
  if (!(error instanceof ApiError)) return 'answered';
  if (error.statusCode === 401) return 'signed-out';
  return error.statusCode >= 500 || error.statusCode === 429 ? 'unavailable' : 'answered';
}

/** One slow query says little of the server, so `reply` is given up only if a probe is slow too. */
function classifyReply(store: AppStore, reply: Promise<unknown>): Promise<Outcome> {
  return new Promise((resolve) => {
    const timeout = setTimeout(async () => {
      if (!(await probeServer(store))) resolve('unavailable');
    }, OVERDUE_REPLY_MS);
    void reply
      .then((): Outcome => 'answered', classifyError)
      .then(resolve)
      .finally(() => clearTimeout(timeout));
  });
}

/** A record that the pack lacks may be newer than the pack, so the server is then asked. */
async function askEither(
  store: AppStore,
  askServer: () => Promise<unknown>,
  askPack: () => Promise<unknown>,
): Promise<unknown> {
  if (!store.get(connectionAtom).isOnline || store.get(hasSlowReplyAtom))
    return askPack().catch(askServer);
  const reply = askServer();
  const outcome = await classifyReply(store, reply);
  if (outcome === 'answered') return reply;
  if (outcome === 'unavailable') {
    store.set(hasSlowReplyAtom, true);
    // A late reply suggests that the delay has passed.
    reply.then(() => probeServer(store)).catch(() => {});
  }
  return askPack().catch(() => reply);
}

/** Returns a repository in which a province's pack answers when the server cannot do so promptly. */
export function withOfflinePacks(
  serverRepository: GeodataRepository,
  store: AppStore,
): GeodataRepository {
  function wrapMethod(name: keyof GeodataRepository): Query {
    const serverQuery = serverRepository[name] as Query;
    return (province, ...parameters) => {
      const askServer = (): Promise<unknown> => serverQuery(province, ...parameters);
      const pack = store.get(readablePacksAtom)[province]?.pack;
      if (!pack) return askServer();
      const packQuery = createPackQueries(pack, store.get(servicesAtom).clock)[name] as Query;
      return askEither(store, askServer, () => packQuery(province, ...parameters));
    };
  }
  const names = Object.keys(serverRepository) as (keyof GeodataRepository)[];
  return {
    ...serverRepository,
    ...Object.fromEntries(names.map((name) => [name, wrapMethod(name)])),
  };
}
