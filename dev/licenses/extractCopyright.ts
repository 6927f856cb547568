const COPYRIGHT_LINE_PATTERN = /^Copyright (\(c\)|©|\d{4})/i;

/** Returns the copyright lines of a plain-text or Markdown license, one per line. */
export function extractCopyright(licenseText: string): string | null {
  const lines = licenseText
    .split('\n')
    .map(removeMarkdown)
    .filter(line => COPYRIGHT_LINE_PATTERN.test(line));
  return lines.length > 0 ? lines.join('\n') : null;
}

function removeMarkdown(line: string): string {
  return line
    .replace(/^[\s_*]+|[\s_*,]+$/g, '')
    .replace('&copy;', '©')
    .replace('&ndash;', '–');
}
