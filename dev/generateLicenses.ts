import {writeFileSync} from 'node:fs';
import path from 'node:path';
import {collectLicenses} from './licenses/collectLicenses';

const OUTPUT_PATH = 'src/screens/settings/licenses.json';

const licenses = collectLicenses();
writeFileSync(
  path.join(__dirname, '..', OUTPUT_PATH),
  `${JSON.stringify(licenses, null, 2)}\n`,
);
console.log(`Wrote ${licenses.length} licenses to ${OUTPUT_PATH}`);
