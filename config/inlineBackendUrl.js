const PLACEHOLDER = '__BACKEND_URL__';

function parseBackendUrl(value, isRelease) {
  if (!value) {
    if (isRelease) {
      throw new Error(
        'CUESHELF_BACKEND_URL is not set. A release bundle requires the base URL ' +
          'of the metadata backend, such as https://meta.example.com. See docs/release.md.',
      );
    }
    return null;
  }
  const url = URL.canParse(value) ? new URL(value) : null;
  const isHttp = url?.protocol === 'https:' || url?.protocol === 'http:';
  if (!isHttp || url.href !== url.origin + url.pathname) {
    throw new Error(
      'CUESHELF_BACKEND_URL must be an http or https URL without credentials, ' +
        'query or fragment, such as https://meta.example.com.',
    );
  }
  return url.href.replace(/\/+$/, '');
}

/** Babel plugin that replaces PLACEHOLDER with the value of CUESHELF_BACKEND_URL. */
module.exports = function inlineBackendUrl(api) {
  const isRelease = api.env('production');
  return {
    visitor: {
      ReferencedIdentifier(path) {
        if (path.node.name === PLACEHOLDER) {
          const url = parseBackendUrl(
            process.env.CUESHELF_BACKEND_URL,
            isRelease,
          );
          path.replaceWith(api.types.valueToNode(url));
        }
      },
    },
  };
};
