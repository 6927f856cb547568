import {existsSync} from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MACOS_CHROME_PATH =
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome';

/** Returns undefined when none is found; Playwright then uses its own build. */
export function findChromium() {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap(directory =>
      EXECUTABLE_NAMES.map(name => path.join(directory, name)),
    );
  return (
    process.env.CHROMIUM_PATH ??
    [...candidates, MACOS_CHROME_PATH].find(existsSync)
  );
}
