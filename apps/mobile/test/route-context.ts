import { readdirSync } from 'node:fs';
import path from 'node:path';

const ROUTES_DIRECTORY = path.join(__dirname, '../app');

const routePaths = readdirSync(ROUTES_DIRECTORY, { recursive: true, encoding: 'utf8' })
  .filter((filePath) => filePath.endsWith('.tsx'))
  .map((filePath) => `./${filePath.replaceAll(path.sep, '/')}`);

/** The app's real routes, in the shape that Metro's `require.context` returns. */
export const routeContext = Object.assign(
  (routePath: string) => require(path.join(ROUTES_DIRECTORY, routePath)),
  { keys: () => routePaths },
);
