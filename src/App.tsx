import {QueryClientProvider} from '@tanstack/react-query';
import {type ReactElement, useState} from 'react';
import {I18nextProvider} from 'react-i18next';
import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {ThemeProvider} from 'react-native-paper';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {AppContent} from './AppContent';
import {DependenciesContext} from './hooks/appContexts';
import {createQueryClient} from './hooks/libraryQueries';
import {createI18n} from './i18n/createI18n';
import {paperTheme} from './themes/libraryThemes';
import {colors} from './themes/theme';
import type {AppDependencies} from './types/dependencies';

interface Props {
  dependencies: AppDependencies;
}

export function App({dependencies}: Props): ReactElement {
  const [i18n] = useState(createI18n);
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <DependenciesContext value={dependencies}>
          <QueryClientProvider client={queryClient}>
            <I18nextProvider i18n={i18n}>
              <ThemeProvider theme={paperTheme}>
                <AppContent />
              </ThemeProvider>
            </I18nextProvider>
          </QueryClientProvider>
        </DependenciesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1, backgroundColor: colors.background.primary},
});
