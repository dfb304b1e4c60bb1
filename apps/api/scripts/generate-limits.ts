// openapi-typescript generates only types, and the app's forms also need the limits as values.
import { writeFile } from 'node:fs/promises';

import * as limits from '../src/limits.js';

const OUTPUT_FILE = new URL('../../mobile/src/api/limits.json', import.meta.url);

await writeFile(OUTPUT_FILE, `${JSON.stringify(limits, null, 2)}\n`);
