import {type ReactElement, useSyncExternalStore} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {Text} from '../../components/base/Text';
import {Button} from '../../components/controls/Button';
import {useAnnouncement} from '../../hooks/accessibility';
import {useDependencies} from '../../hooks/appContexts';
import {usePlaybackGate} from '../../hooks/billing/usePlaybackGate';
import {joinLabels} from '../../i18n/formatText';
import type {PlaybackSession} from '../../services/playback/createPlaybackSession';
import {canUseSystemDecoder} from '../../services/playback/decoderChoice';
import {colors, spacing} from '../../themes/theme';

interface Props {
  session: PlaybackSession;
  contentKey: string;
}

export function UnavailablePanel({session, contentKey}: Props): ReactElement {
  const {t} = useTranslation('player');
  const {connectivity, playback} = useDependencies();
  const authorizePlayback = usePlaybackGate();
  const isConnected = useSyncExternalStore(
    connectivity.onChange,
    connectivity.isConnected,
  );
  const {entry, decoder} = useStore(session.store);
  const failure = useStore(session.retryStore, retry => retry.failure);
  const cause = t(`retry.causes.${isConnected ? failure : 'offline'}`);
  const otherDecoder = decoder === 'system' ? 'vlc' : 'system';
  useAnnouncement(joinLabels(t('retry.unavailable'), cause));

  function retryStream(): void {
    if (authorizePlayback({contentKey, entryId: entry.id})) {
      session.setPaused(false);
      session.open();
    }
  }

  function switchDecoder(): void {
    if (authorizePlayback({contentKey, entryId: entry.id})) {
      session.selectDecoder(otherDecoder);
    }
  }

  return (
    <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
      <Text variant="title" role="heading" isCentered>
        {t('retry.unavailable')}
      </Text>
      <Text
        variant="smallBody"
        color="secondary"
        isCentered
        style={styles.cause}>
        {cause}
      </Text>
      <View style={styles.actions}>
        <Button
          icon="refresh"
          label={t('retry.action')}
          onPress={retryStream}
        />
        {canUseSystemDecoder(entry, playback.platform) && (
          <Button
            variant="secondary"
            label={t(`decoder.${otherDecoder}.try`)}
            onPress={switchDecoder}
            style={styles.decoderButton}
          />
        )}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: {flex: 1, zIndex: 1, backgroundColor: colors.player.button},
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  cause: {maxWidth: 420},
  actions: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.md,
    marginTop: spacing.sm,
  },
  decoderButton: {maxWidth: '100%'},
});
