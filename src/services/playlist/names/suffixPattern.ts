/**
 * Compiles a case-insensitive pattern for findSuffix. A lookbehind matches
 * backward from the end once, whereas /pattern$/ is tried at every index.
 */
export function compileSuffix(pattern: string): RegExp {
  return new RegExp(`(?<=(${pattern}))`, 'iy');
}

/** Returns the matching end of `text`, or an empty string. */
export function findSuffix(text: string, suffix: RegExp): string {
  suffix.lastIndex = text.length;
  return suffix.exec(text)?.[1] ?? '';
}
