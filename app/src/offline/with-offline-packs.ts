import type { GeodataRepository } from '../api/geodata-repository';
import type { AppStore } from '../state/services';

export const withOfflinePacks: (
  serverRepository: GeodataRepository,
  store: AppStore,
) => GeodataRepository = (serverRepository) => serverRepository;
