import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {z} from 'zod';
import {dependencies} from '../../package.json';
import {extractCopyright} from './extractCopyright';

interface LibraryLicense {
  name: string;
  version: string;
  /** An SPDX expression, or "Public domain". */
  license: string;
  copyright: string | null;
}

const MODULES_DIRECTORY = path.join(__dirname, '../../node_modules');

/** Production dependencies of the backend and of `npm ci`; the app bundles none. */
const NON_APP_PACKAGES = new Set([
  '@fastify/rate-limit',
  'better-sqlite3',
  'csv-parse',
  'fastify',
  'patch-package',
  'tsx',
  'unbzip2-stream',
]);

const VLC_LICENSE = {
  license: 'LGPL-2.1-or-later',
  copyright: 'Copyright (c) VLC authors and VideoLAN',
};

/** Libraries that npm packages link in. `versionPath` is relative to node_modules. */
const NATIVE_LIBRARIES = [
  {
    ...VLC_LICENSE,
    name: 'libVLC',
    versionPath: 'react-native-vlc-media-player/android/build.gradle',
    versionPattern: /libvlc-all:([\d.]+)/,
  },
  {
    ...VLC_LICENSE,
    name: 'VLCKit',
    versionPath:
      'react-native-vlc-media-player/react-native-vlc-media-player.podspec',
    versionPattern: /'MobileVLCKit', '([\d.]+)'/,
  },
  {
    name: 'SQLite',
    license: 'Public domain',
    copyright: null,
    versionPath: '@op-engineering/op-sqlite/cpp/sqlite3.h',
    versionPattern: /#define SQLITE_VERSION +"([\d.]+)"/,
  },
];

const packageManifestSchema = z.object({
  name: z.string(),
  version: z.string(),
  license: z.string().optional(),
});

/** Lists the phone app's direct third-party dependencies, sorted by name. */
export function collectLicenses(): LibraryLicense[] {
  const packageLicenses = Object.entries(dependencies)
    .filter(
      ([name, specifier]) =>
        !NON_APP_PACKAGES.has(name) && !specifier.startsWith('file:'),
    )
    .map(([name]) => readPackageLicense(path.join(MODULES_DIRECTORY, name)));
  const nativeLicenses = NATIVE_LIBRARIES.map(library => ({
    name: library.name,
    version: readVersion(
      path.join(MODULES_DIRECTORY, library.versionPath),
      library.versionPattern,
    ),
    license: library.license,
    copyright: library.copyright,
  }));
  return [...packageLicenses, ...nativeLicenses].sort((first, second) =>
    first.name.localeCompare(second.name, 'en'),
  );
}

function readPackageLicense(directory: string): LibraryLicense {
  const {name, version, license} = packageManifestSchema.parse(
    JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8')),
  );
  if (license === undefined) {
    throw new Error(`package.json of ${name} has no license field`);
  }
  const licenseFileName = readdirSync(directory).find(fileName =>
    /^licen[cs]e/i.test(fileName),
  );
  const copyright = licenseFileName
    ? extractCopyright(
        readFileSync(path.join(directory, licenseFileName), 'utf8'),
      )
    : null;
  return {name, version, license, copyright};
}

function readVersion(filePath: string, versionPattern: RegExp): string {
  const version = versionPattern.exec(readFileSync(filePath, 'utf8'))?.[1];
  if (version === undefined) {
    throw new Error(
      `versionPattern ${versionPattern.source} has no match in ${filePath}`,
    );
  }
  return version;
}
