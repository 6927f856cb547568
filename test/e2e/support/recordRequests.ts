import type {BrowserContext, Request} from '@playwright/test';

export interface RecordedRequest {
  method: string;
  url: URL;
  headers: Record<string, string>;
}

/** The preview server forwards /stream/AUTHORIZATION/URL to URL. */
function getTargetUrl(request: Request) {
  return new URL(request.url().replace(/^.*?\/stream\/Basic[^/]+\//, ''));
}

/** The preview's code, fonts and WebAssembly, which a phone has in its bundle. */
function isAssetRequest(request: Request) {
  return (
    request.method() === 'GET' &&
    getTargetUrl(request).origin === process.env.PREVIEW_URL
  );
}

async function toRecordedRequest(request: Request): Promise<RecordedRequest> {
  if (request.url() === `${process.env.PREVIEW_URL}/download`) {
    // The preview server sends this request in place of the phone.
    const {url, headers} = request.postDataJSON();
    return {method: 'GET', url: new URL(url), headers};
  }
  return {
    method: request.method(),
    url: getTargetUrl(request),
    headers: await request.allHeaders(),
  };
}

/** Returns a function that lists the app's requests so far, in order. */
export function recordRequests(context: BrowserContext) {
  const requests: Request[] = [];
  context.on('request', request => {
    if (!isAssetRequest(request)) {
      requests.push(request);
    }
  });
  return () => Promise.all(requests.map(toRecordedRequest));
}
