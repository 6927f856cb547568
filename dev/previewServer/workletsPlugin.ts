import {transformAsync} from '@babel/core';
import type {Plugin} from 'vite';

const LIBRARY_PATH_PATTERN =
  /node_modules\/react-native-(reanimated|worklets|gesture-handler)\/.*\.js$/;

function canContainWorklets(code: string, filePath: string): boolean {
  return filePath.includes('node_modules')
    ? LIBRARY_PATH_PATTERN.test(filePath)
    : code.includes('react-native-reanimated');
}

/** Runs the Babel plugin that Reanimated requires, as Metro does. */
export function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    transform: async (code, filePath) => {
      if (!canContainWorklets(code, filePath)) {
        return null;
      }
      const result = await transformAsync(code, {
        filename: filePath,
        configFile: false,
        babelrc: false,
        parserOpts: {plugins: ['jsx', 'typescript']},
        plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true}]],
      });
      return {code: result?.code ?? code, map: null};
    },
  };
}
