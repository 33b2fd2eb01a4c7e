import { parseArgs } from 'node:util';
import { MemoryServer } from './MemoryServer';
import { startHttpServer } from './startHttpServer';

const { values } = parseArgs({
  options: { port: { type: 'string', default: '8000' } },
});

const server = new MemoryServer(({ recipient, code }) => {
  console.log(`Sign-in code for ${recipient}: ${code}`);
});

startHttpServer(server, Number(values.port));
