import { ApiError } from '@mining-claims/core/api/api-error';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import { NetworkError } from '../api/api-client';
import type { GeodataRepository } from '../api/geodata-repository';
import { connectionAtom, servicesAtom, type AppStore } from '../state/services';
import { createPackQueries } from './pack-queries';
import { readablePacksAtom } from './pack-state';
import { hasSlowReplyAtom, SLOW_REPLY_MS } from './server-speed';

type Query = (province: ProvinceCode, ...parameters: unknown[]) => Promise<unknown>;

function isServerFailure(error: unknown): boolean {
  return (
    error instanceof NetworkError ||
    (error instanceof ApiError && (error.statusCode >= 500 || error.statusCode === 429))
  );
}

/** Resolves when `reply` has settled or is overdue. */
function classifyReply(
  reply: Promise<unknown>,
): Promise<'answered' | 'unavailable' | 'signed-out'> {
  return new Promise((resolve) => {
    const timeout = setTimeout(() => resolve('unavailable'), SLOW_REPLY_MS);
    reply
      .then(
        () => resolve('answered'),
        (error: unknown) => {
          if (error instanceof ApiError && error.statusCode === 401) resolve('signed-out');
          else resolve(isServerFailure(error) ? 'unavailable' : 'answered');
        },
      )
      .finally(() => clearTimeout(timeout));
  });
}

/** A record that the pack lacks may be newer than the pack, so the server then has the last word. */
async function askEither(
  store: AppStore,
  askServer: () => Promise<unknown>,
  askPack: () => Promise<unknown>,
): Promise<unknown> {
  if (!store.get(connectionAtom).isOnline || store.get(hasSlowReplyAtom))
    return askPack().catch(askServer);
  const reply = askServer();
  const outcome = await classifyReply(reply);
  if (outcome === 'answered') return reply;
  if (outcome === 'unavailable') store.set(hasSlowReplyAtom, true);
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
