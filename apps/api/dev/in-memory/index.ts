import { startDevServer } from '../dev-server.js';
import { createFaultInjector } from './fault-injection.js';
import { createInMemoryRepositories } from './repositories.js';

await startDevServer(createInMemoryRepositories(), [createFaultInjector()]);
