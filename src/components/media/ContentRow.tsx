import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormatters} from '../../hooks/useFormatters';
import {joinDetails, joinLabels} from '../../i18n/formatText';
import {splitByMatches} from '../../services/search/splitByMatches';
import {getDisplayYear} from '../../services/titles/getDisplayYear';
import {spacing} from '../../themes/theme';
import type {LibraryItem} from '../../types/library';
import {ClampedText} from '../base/ClampedText';
import {Text} from '../base/Text';
import {Touchable, type TouchableProps} from '../controls/Touchable';
import {ChannelLogo} from './ChannelLogo';
import {Poster} from './Poster';

const ARTWORK_WIDTH_DP = 44;

interface Props extends Partial<TouchableProps> {
  item: LibraryItem;
  /** Highlights the matching parts of the name. */
  searchQuery?: string;
  /** Follows the kind, and replaces a title's year. */
  statusTexts?: string[];
  /** A second control, beside the row's own. */
  accessory?: ReactNode;
}

export function getItemName(item: LibraryItem): string {
  return item.kind === 'channel' ? item.name : item.displayTitle;
}

/**
 * A row of a mixed list. Its image is read from the cache only, because a
 * request would reveal what the user searches for, keeps or watches.
 */
export function ContentRow({
  item,
  searchQuery,
  statusTexts = [],
  accessory,
  style,
  children,
  ...touchableProps
}: Props): ReactElement {
  const {t} = useTranslation('lists');
  const {formatGroupName} = useFormatters();
  const name = getItemName(item);
  const qualifiers =
    item.kind === 'channel'
      ? [formatGroupName(item.group)]
      : [statusTexts.length === 0 && getDisplayYear(item), item.language];
  const details = [t(`kinds.${item.kind}`), ...qualifiers, ...statusTexts];

  return (
    <View style={[styles.row, style]}>
      <Touchable
        aria-label={joinLabels(name, ...details)}
        style={styles.content}
        {...touchableProps}>
        <View style={styles.artwork}>
          {item.kind === 'channel' ? (
            <ChannelLogo
              url={item.logoUrl}
              size={ARTWORK_WIDTH_DP}
              isCacheOnly
            />
          ) : (
            <Poster
              title={item}
              isThumbnail
              isCacheOnly
              style={styles.poster}
            />
          )}
        </View>
        <View style={styles.texts}>
          <ClampedText variant="rowLabel" numberOfLines={3}>
            {searchQuery === undefined
              ? name
              : highlightMatches(name, searchQuery)}
          </ClampedText>
          <ClampedText variant="caption" color="tertiary" numberOfLines={3}>
            {joinDetails(...details)}
          </ClampedText>
          {children}
        </View>
      </Touchable>
      {accessory}
    </View>
  );
}

function highlightMatches(name: string, query: string): ReactNode[] {
  return splitByMatches(name, query).map(({text, isMatch}, index) =>
    isMatch ? (
      <Text key={index} variant="rowLabel" color="accent">
        {text}
      </Text>
    ) : (
      text
    ),
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs},
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: spacing.md,
    paddingVertical: 6,
    paddingLeft: 10,
    paddingRight: spacing.xs,
  },
  artwork: {
    width: ARTWORK_WIDTH_DP,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
  },
  poster: {width: 34},
  texts: {flex: 1},
});
