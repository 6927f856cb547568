import type {Platform} from './project';

const KOTLIN_PRIMITIVE_TYPES: Record<string, string> = {
  boolean: 'Boolean',
  double: 'Double',
};

function listMatches(text: string, pattern: RegExp): string[] {
  return Array.from(text.matchAll(pattern), match => match[1] ?? '');
}

/** Returns selectors such as `getDocumentInfo:resolve:reject:`. */
function listSelectors(source: string): string[] {
  return listMatches(source, /^-\s*\([^)]*\)([^;{]+)/gm).map(declaration =>
    declaration.includes(':')
      ? listMatches(declaration, /(\w+:)\s*\(/g).join('')
      : declaration.trim(),
  );
}

/** Returns signatures such as `getDocumentInfo(String, Promise)`, in Kotlin types. */
function listJvmSignatures(
  source: string,
  methodPattern: RegExp,
  typePattern: RegExp,
): string[] {
  return Array.from(
    source.matchAll(methodPattern),
    ([, name = '', parameters = '']) => {
      const types = listMatches(parameters, typePattern).map(
        type => KOTLIN_PRIMITIVE_TYPES[type] ?? type,
      );
      return `${name}(${types.join(', ')})`;
    },
  );
}

function listRequiredMethods(platform: Platform, source: string): string[] {
  return platform === 'ios'
    ? listMatches(source, /^@protocol (.*?)^@end/gms).flatMap(listSelectors)
    : listJvmSignatures(
        source,
        /abstract [^(;{]* (\w+)\(([^)]*)\);/g,
        /(\w+) \w+(?:,|$)/g,
      );
}

function listImplementedMethods(platform: Platform, source: string): string[] {
  return platform === 'ios'
    ? listSelectors(source)
    : listJvmSignatures(source, /override fun (\w+)\(([^)]*)\)/g, /: (\w+)/g);
}

/** Compares generated Objective-C or Java with handwritten Objective-C++ or Kotlin. */
export function findMissingMethods(
  platform: Platform,
  generatedSource: string,
  handwrittenSource: string,
): string[] {
  const implementedMethods = listImplementedMethods(
    platform,
    handwrittenSource,
  );
  return listRequiredMethods(platform, generatedSource).filter(
    method => !implementedMethods.includes(method),
  );
}
