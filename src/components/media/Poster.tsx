import type {ReactElement} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {useDependencies} from '../../hooks/appContexts';
import {usePosterSource} from '../../hooks/metadata/usePosterSource';
import {colors, radii, spacing, tiles} from '../../themes/theme';
import type {Title} from '../../types/library';
import {Icon} from '../base/Icon';
import {Text} from '../base/Text';
import {Artwork} from './Artwork';
import {Scrim} from './Scrim';

export const POSTER_ASPECT_RATIO = 2 / 3;

export const TITLE_ICONS = {
  movie: 'movie-open',
  show: 'play-box-multiple',
} as const;

interface Props {
  title: Title;
  /** Too small for text, so the placeholder is an icon. */
  isThumbnail?: boolean;
  /** Required wherever a request would reveal the user's choice of title. */
  isCacheOnly?: boolean;
  /** The height follows from the width, which defaults to the parent's. */
  style?: StyleProp<ViewStyle>;
}

/** Decorative: the enclosing control or a nearby text names the title. */
export function Poster({
  title,
  isThumbnail = false,
  isCacheOnly = false,
  style,
}: Props): ReactElement {
  const {Gradient} = useDependencies();
  const {isLogo, ...source} = usePosterSource(title, isCacheOnly);
  const name = (
    <Text
      variant="smallLabel"
      isCentered
      numberOfLines={4}
      allowFontScaling={false}
      style={styles.name}>
      {title.displayTitle}
    </Text>
  );
  const placeholder = (
    <Gradient colors={tiles.violet.gradient} style={styles.placeholder}>
      {isThumbnail || isLogo ? (
        <Icon name={TITLE_ICONS[title.kind]} />
      ) : (
        <>
          {name}
          <View style={styles.underline} />
        </>
      )}
    </Gradient>
  );
  return (
    <View
      aria-hidden
      style={[styles.poster, isThumbnail && styles.thumbnail, style]}>
      <Artwork
        {...source}
        resizeMode="cover"
        placeholder={placeholder}
        style={StyleSheet.absoluteFill}
      />
      {isLogo && !isThumbnail && (
        <Scrim edge="bottom" style={styles.caption}>
          {name}
        </Scrim>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  poster: {
    width: '100%',
    aspectRatio: POSTER_ASPECT_RATIO,
    justifyContent: 'flex-end',
    borderRadius: radii.sm,
    overflow: 'hidden',
  },
  thumbnail: {width: 40, borderRadius: 6},
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  name: {width: '100%', paddingHorizontal: 6, fontWeight: '700'},
  underline: {
    width: 24,
    height: 3,
    borderRadius: 2,
    backgroundColor: colors.accent.shelf,
  },
  caption: {paddingBottom: spacing.sm},
});
