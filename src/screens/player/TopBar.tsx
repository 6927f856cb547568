import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Text} from '../../components/base/Text';
import {IconButton} from '../../components/controls/IconButton';
import {useContentHeading} from '../../hooks/playback/useContentHeading';
import {useRootNavigation} from '../../hooks/useRootNavigation';
import type {PlaybackSession} from '../../services/playback/createPlaybackSession';
import {sizes, spacing} from '../../themes/theme';
import type {Content} from '../../types/library';
import {OutputButtons} from './OutputButtons';

/** In a narrower window, the heading has its own row below the buttons. */
const MIN_SINGLE_ROW_WIDTH_DP = 520;

interface Props {
  session: PlaybackSession;
  content: Content;
}

export function TopBar({session, content}: Props): ReactElement {
  const {t} = useTranslation('player');
  const navigation = useRootNavigation();
  const {title, subtitle} = useContentHeading(content);
  const isSingleRow = useWindowDimensions().width >= MIN_SINGLE_ROW_WIDTH_DP;
  const heading = (
    <View style={styles.heading}>
      <Text
        variant="heading"
        role="heading"
        numberOfLines={isSingleRow ? 1 : 2}>
        {title}
      </Text>
      {subtitle !== '' && (
        <Text variant="caption" numberOfLines={1}>
          {subtitle}
        </Text>
      )}
    </View>
  );
  return (
    <>
      <View style={styles.row}>
        <IconButton
          icon="close"
          label={t('controls.close')}
          background="overlay"
          onPress={() => navigation.goBack()}
        />
        <View style={styles.middle}>{isSingleRow && heading}</View>
        <OutputButtons session={session} />
      </View>
      {!isSingleRow && heading}
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md},
  middle: {flex: 1},
  heading: {minHeight: sizes.touchTarget, justifyContent: 'center'},
});
