import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {joinLabels} from '../../i18n/formatText';
import {colors, radii, spacing} from '../../themes/theme';
import {Icon, type IconName} from '../base/Icon';
import {Text} from '../base/Text';
import {cardStyles} from '../layout/Card';
import {Touchable} from './Touchable';

interface Props {
  label: string;
  description?: string;
  /** A short leading tag, such as "FHD". */
  tag?: string | null;
  isSelected?: boolean;
  /** Defaults to a check mark on the selected option. */
  icon?: IconName;
  onPress: () => void;
}

/** One choice in a sheet. */
export function OptionRow({
  label,
  description,
  tag,
  isSelected = false,
  icon = isSelected ? 'check-circle' : undefined,
  onPress,
}: Props): ReactElement {
  return (
    <Touchable
      aria-label={joinLabels(tag, label, description)}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={[cardStyles.card, styles.row, isSelected && cardStyles.selected]}>
      {tag ? (
        <View style={[styles.tag, isSelected && styles.selectedTag]}>
          <Text variant="smallLabel" isCentered style={styles.tagText}>
            {tag}
          </Text>
        </View>
      ) : null}
      <View style={styles.texts}>
        <Text variant="rowLabel">{label}</Text>
        {description ? (
          <Text variant="caption" color="secondary">
            {description}
          </Text>
        ) : null}
      </View>
      {icon && (
        <Icon
          name={icon}
          size={26}
          color={isSelected ? 'accent' : 'secondary'}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  tag: {
    minWidth: 52,
    padding: 6,
    borderRadius: radii.sm,
    backgroundColor: colors.surface.primary,
  },
  selectedTag: {backgroundColor: colors.accent.button},
  tagText: {fontWeight: '700'},
  texts: {flex: 1},
});
