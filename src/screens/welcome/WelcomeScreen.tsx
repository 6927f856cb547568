import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppLogo} from '../../components/base/AppLogo';
import {Text} from '../../components/base/Text';
import {IconButton} from '../../components/controls/IconButton';
import {TileButton} from '../../components/controls/TileButton';
import {ScrollScreen} from '../../components/layout/Screen';
import {useClipboardUrl} from '../../hooks/playlists/useClipboardUrl';
import {useCopyPlaylistFile} from '../../hooks/playlists/useCopyPlaylistFile';
import {useIsWindowShort} from '../../hooks/useIsWindowShort';
import {useRootNavigation} from '../../hooks/useRootNavigation';
import {spacing} from '../../themes/theme';

export function WelcomeScreen(): ReactElement {
  const {t} = useTranslation(['playlists', 'common']);
  const navigation = useRootNavigation();
  const isWindowShort = useIsWindowShort();
  const {hasUrl, pasteUrl} = useClipboardUrl(url =>
    navigation.navigate('AddPlaylist', {sourceType: 'url', url}),
  );
  const pickFile = useCopyPlaylistFile(file =>
    navigation.navigate('AddPlaylist', {sourceType: 'file', file}),
  );

  return (
    <ScrollScreen background="highlight">
      <View style={styles.brand}>
        <AppLogo size={isWindowShort ? 56 : 104} />
        <Text
          variant={isWindowShort ? 'largeTitle' : 'display'}
          role="heading"
          style={styles.name}>
          {t('common:appName')}
        </Text>
        <Text color="secondary" isCentered>
          {t('welcome.tagline')}
        </Text>
      </View>
      <TileButton
        icon="link-variant"
        color="blue"
        label={t('welcome.addFromUrl')}
        description={t('welcome.addFromUrlHint')}
        onPress={() => navigation.navigate('AddPlaylist', {sourceType: 'url'})}
      />
      <TileButton
        icon="file-import"
        color="orange"
        label={t('welcome.importFile')}
        description={t('welcome.importFileHint')}
        onPress={pickFile}
      />
      <TileButton
        icon="content-paste"
        color="violet"
        label={t('welcome.pasteLink')}
        description={t(
          hasUrl ? 'welcome.pasteLinkHint' : 'welcome.pasteLinkDisabledHint',
        )}
        isDisabled={!hasUrl}
        onPress={pasteUrl}
      />
      <Text
        variant="caption"
        color="tertiary"
        isCentered
        style={styles.disclaimer}>
        {t('welcome.disclaimer')}
      </Text>
      <View style={styles.settings}>
        <IconButton
          icon="cog"
          label={t('common:tabs.Settings')}
          onPress={() => navigation.navigate('StandaloneSettings')}
        />
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  brand: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingTop: spacing.xl,
  },
  name: {marginTop: spacing.md},
  disclaimer: {marginVertical: spacing.sm},
  settings: {position: 'absolute', top: spacing.sm, right: spacing.lg},
});
