import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useShowToast} from '../../hooks/appContexts';
import {useFavorite} from '../../hooks/useFavorite';
import {useIsTextLarge} from '../../hooks/useIsTextLarge';
import {joinLabels} from '../../i18n/formatText';
import {spacing} from '../../themes/theme';
import type {ChannelRow} from '../../types/library';
import {Badge} from '../base/Badge';
import {ClampedText} from '../base/ClampedText';
import {IconButton} from '../controls/IconButton';
import {Touchable} from '../controls/Touchable';
import {cardStyles} from '../layout/Card';
import {ChannelLogo} from './ChannelLogo';

interface Props {
  channel: ChannelRow;
  /** Tells apart rows of the same name, for example by group. */
  detail?: string;
  isCacheOnly?: boolean;
  onPress: (channel: ChannelRow) => void;
}

export function ChannelListItem({
  channel,
  detail,
  isCacheOnly,
  onPress,
}: Props): ReactElement {
  const {t} = useTranslation('channels');
  const showToast = useShowToast();
  const isTextLarge = useIsTextLarge();
  const {name, qualities} = channel;
  const {isFavorite, toggleFavorite} = useFavorite(channel.contentKey);
  const favoriteLabel = t(isFavorite ? 'removeFavorite' : 'addFavorite', {
    name,
  });

  function toggleFavoriteWithToast(): void {
    toggleFavorite();
    showToast({
      status: 'success',
      message: t(isFavorite ? 'favoriteRemoved' : 'favoriteAdded'),
    });
  }

  return (
    <View style={[cardStyles.card, styles.item]}>
      <Touchable
        aria-label={joinLabels(name, ...qualities, detail)}
        onPress={() => onPress(channel)}
        onLongPress={toggleFavoriteWithToast}
        accessibilityActions={[{name: 'toggleFavorite', label: favoriteLabel}]}
        onAccessibilityAction={toggleFavoriteWithToast}
        style={styles.channel}>
        {!isTextLarge && (
          <ChannelLogo url={channel.logoUrl} isCacheOnly={isCacheOnly} />
        )}
        <View style={styles.texts}>
          <ClampedText variant="rowLabel" numberOfLines={3}>
            {name}
          </ClampedText>
          <View style={styles.details}>
            {qualities.map((quality, index) => (
              <Badge
                key={quality}
                label={quality}
                isHighlighted={index === 0}
              />
            ))}
            {detail ? (
              <ClampedText variant="caption" color="tertiary" numberOfLines={1}>
                {detail}
              </ClampedText>
            ) : null}
          </View>
        </View>
      </Touchable>
      <IconButton
        icon={isFavorite ? 'heart' : 'heart-outline'}
        color={isFavorite ? 'accent' : 'tertiary'}
        background="none"
        label={favoriteLabel}
        onPress={toggleFavorite}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: spacing.sm,
    paddingRight: spacing.xs,
  },
  channel: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
  },
  texts: {flex: 1, gap: 2},
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
