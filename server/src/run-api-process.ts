import { checkInstallation } from './check-installation';
import { createServer } from './create-server';
import type { Dependencies } from './dependencies';
import { shutDownOnSignal } from './shut-down-on-signal';

/** Serves the API until the process gets a signal. Resolves with the address once it listens. */
export async function runApiProcess(dependencies: Dependencies): Promise<string> {
  await checkInstallation(dependencies);
  const server = await createServer(dependencies);
  shutDownOnSignal(dependencies, () => server.close());
  const { host, port } = dependencies.settings;
  return server.listen({ host, port });
}
