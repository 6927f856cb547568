import CueshelfDevice from 'cueshelf-device';
import {URL} from 'whatwg-url-minimum';

/** Replaced at build time by config/inlineBackendUrl.js. Never null in a release. */
declare const __BACKEND_URL__: string | null;

const DEVELOPMENT_BACKEND_PORT = 8787;

/** The development backend runs on the same machine as Metro. */
function getDevelopmentHost(): string {
  const bundleUrl = CueshelfDevice.getBundleUrl();
  // Without Metro, a debug build loads an embedded bundle.
  return bundleUrl.startsWith('http')
    ? new URL(bundleUrl).hostname
    : 'localhost';
}

/** Returns the backend's base URL, without a trailing slash. */
export function getBackendUrl(configuredUrl = __BACKEND_URL__): string {
  return (
    configuredUrl ??
    `http://${getDevelopmentHost()}:${DEVELOPMENT_BACKEND_PORT}`
  );
}
