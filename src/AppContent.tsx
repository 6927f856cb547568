import type {ReactElement} from 'react';
import {ErrorBoundary} from './components/feedback/ErrorBoundary';
import {ToastOverlay} from './components/overlays/ToastOverlay';
import {AppDataContext} from './hooks/appContexts';
import {EntitlementProvider} from './hooks/billing/EntitlementProvider';
import {EnrichmentProvider} from './hooks/metadata/EnrichmentProvider';
import {CloudSyncProvider} from './hooks/sync/CloudSyncProvider';
import {useStartup} from './hooks/useStartup';
import {RootNavigator} from './navigation/RootNavigator';
import {ShrinkDialog} from './screens/playlists/ShrinkDialog';
import {StartupScreen} from './screens/startup/StartupScreen';

export function AppContent(): ReactElement {
  const startup = useStartup();
  if (!startup.data) {
    return (
      <StartupScreen
        hasFailed={startup.isError}
        onRetry={() => void startup.refetch()}
      />
    );
  }
  return (
    <AppDataContext value={startup.data}>
      <ErrorBoundary>
        <EntitlementProvider>
          <EnrichmentProvider>
            <CloudSyncProvider>
              <RootNavigator />
            </CloudSyncProvider>
          </EnrichmentProvider>
        </EntitlementProvider>
        <ShrinkDialog />
        <ToastOverlay />
      </ErrorBoundary>
    </AppDataContext>
  );
}
