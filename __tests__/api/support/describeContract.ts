import { MemoryServer } from '../../../dev/memoryServer/MemoryServer';
import { startHttpServer } from '../../../dev/memoryServer/startHttpServer';
import { createContractClient } from './createContractClient';
import { startRealServer } from './startRealServer';

type CreateClient = () => ReturnType<typeof createContractClient>;

/** Runs the tests that `defineTests` declares against both servers. */
export function describeContract(
  defineTests: (createClient: CreateClient) => void,
) {
  describe.each([
    ['the in-memory server', () => startHttpServer(new MemoryServer(), 0)],
    ['the real server', () => startRealServer()],
  ])('%s', (_name, startServer) => {
    let server;

    beforeAll(async () => {
      server = await startServer();
    });

    afterAll(() => server?.stopServer());

    defineTests(() => createContractClient(server.url));
  });
}
