import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useRootNavigation} from '../../hooks/useRootNavigation';
import {colors, radii, spacing} from '../../themes/theme';
import {Icon} from '../base/Icon';
import {Text} from '../base/Text';
import {Touchable} from '../controls/Touchable';

/** The window width that searchPlaceholder needs at fontScale 1. */
const MIN_FULL_PLACEHOLDER_WIDTH_DP = 340;

interface Props {
  title: string;
  /** Short text opposite the title, such as a count. */
  detail?: string;
  hasSearch?: boolean;
}

export function TabHeader({title, detail, hasSearch}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const {width, fontScale} = useWindowDimensions();
  const isNarrow = width < MIN_FULL_PLACEHOLDER_WIDTH_DP * fontScale;
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text variant="largeTitle" role="heading">
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="smallBody" color="tertiary">
            {detail}
          </Text>
        )}
      </View>
      {hasSearch && (
        <Touchable
          aria-label={t('actions.search')}
          onPress={() => navigation.navigate('Search')}
          style={styles.search}>
          <Icon name="magnify" color="tertiary" />
          <Text color="tertiary" numberOfLines={1} style={styles.placeholder}>
            {t(isNarrow ? 'actions.search' : 'searchPlaceholder')}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  titles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  search: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.line.divider,
    backgroundColor: colors.surface.primary,
  },
  placeholder: {flex: 1},
});
