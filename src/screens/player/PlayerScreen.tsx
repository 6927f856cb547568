import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, StyleSheet, View} from 'react-native';
import {EmptyState} from '../../components/feedback/EmptyState';
import {QueryFallback} from '../../components/feedback/QueryFallback';
import {Screen} from '../../components/layout/Screen';
import {StackHeader} from '../../components/layout/StackHeader';
import {useLibraryQuery} from '../../hooks/libraryQueries';
import {usePlayerOrientation} from '../../hooks/playback/usePlayerOrientation';
import {useVariantChoices} from '../../hooks/playback/useVariantChoices';
import {loadPlayable} from '../../services/playback/loadPlayable';
import {colors} from '../../themes/theme';
import type {RootScreenProps} from '../../types/navigation';
import {PlayerView} from './PlayerView';

export function PlayerScreen({route}: RootScreenProps<'Player'>): ReactElement {
  const request = route.params;
  const {t} = useTranslation('player');
  const {getVariantChoice} = useVariantChoices();
  const isFocused = useIsFocused();
  const rotateScreen = usePlayerOrientation();
  const query = useLibraryQuery(
    ['playable', request],
    database =>
      loadPlayable(database, request, getVariantChoice(request.contentKey)),
    // A refresh must not interrupt a stream that is playing.
    {staleTime: 'static'},
  );

  if (query.isLoadingError) {
    return (
      <Screen header={<StackHeader title={t('title')} />}>
        <QueryFallback query={query} />
      </Screen>
    );
  }
  if (query.data === null) {
    return (
      <Screen header={<StackHeader title={t('title')} />}>
        <EmptyState
          icon="playlist-remove"
          title={t('missing.title')}
          message={t('missing.message')}
        />
      </Screen>
    );
  }
  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar hidden />}
      {query.data && (
        <PlayerView
          key={request.contentKey}
          playable={query.data}
          startOver={request.startOver ?? false}
          onRotate={rotateScreen}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.player.background},
});
