import {parseArgs} from 'node:util';
import {buildCatalogFile} from '../builder/buildCatalogFile';
import {formatCoverage} from '../builder/formatCoverage';
import {
  CURATED_DIRECTORY,
  DEFAULT_CATALOG_PATH,
  DEFAULT_SOURCE_DIRECTORY,
} from '../paths';
import {runCommand} from '../runCommand';

runCommand(async () => {
  const {values} = parseArgs({
    options: {
      'source-directory': {type: 'string', default: DEFAULT_SOURCE_DIRECTORY},
      'curated-directory': {type: 'string', multiple: true, default: []},
      output: {type: 'string', default: DEFAULT_CATALOG_PATH},
    },
  });
  const titles = await buildCatalogFile({
    sourceDirectory: values['source-directory'],
    curatedDirectories: [CURATED_DIRECTORY, ...values['curated-directory']],
    outputPath: values.output,
    log: console.log,
  });
  console.log(`\n${formatCoverage(titles)}\n`);

  // Scripts parse this line. maxRSS is in kibibytes.
  const durationSec = Math.round(process.uptime());
  const peakMemoryMib = Math.round(process.resourceUsage().maxRSS / 1024);
  console.log(
    `titleCount=${titles.length} durationSec=${durationSec} peakMemoryMib=${peakMemoryMib}`,
  );
});
