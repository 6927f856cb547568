import {writeFileSync} from 'node:fs';
import path from 'node:path';

import {collectLicenses} from './licenses/collectLicenses';

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const OUTPUT_PATH = 'src/screens/settings/licenses.json';

const licenses = collectLicenses(PROJECT_DIRECTORY);
writeFileSync(
  path.join(PROJECT_DIRECTORY, OUTPUT_PATH),
  `${JSON.stringify(licenses, null, 2)}\n`,
);
console.log(`Wrote ${licenses.length} licenses to ${OUTPUT_PATH}`);
