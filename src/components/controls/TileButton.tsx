import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsTextLarge} from '../../hooks/useIsTextLarge';
import {
  colors,
  radii,
  spacing,
  type TileColor,
  tiles,
} from '../../themes/theme';
import {Icon, type IconName} from '../base/Icon';
import {Text} from '../base/Text';
import {GradientCard} from '../layout/GradientCard';
import {Touchable} from './Touchable';

interface Props {
  icon: IconName;
  color: TileColor;
  label: string;
  description: string;
  isDisabled?: boolean;
  onPress: () => void;
}

export function TileButton({
  icon,
  color,
  label,
  description,
  isDisabled,
  onPress,
}: Props): ReactElement {
  const isTextLarge = useIsTextLarge();
  const {textColor} = tiles[color];
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={description}
      disabled={isDisabled}
      onPress={() => onPress()}>
      <GradientCard color={color} style={styles.content}>
        {!isTextLarge && (
          <View style={styles.icon}>
            <Icon name={icon} size={30} color={textColor} />
          </View>
        )}
        <View style={styles.texts}>
          <Text variant="heading" color={textColor}>
            {label}
          </Text>
          <Text variant="smallBody" color={textColor}>
            {description}
          </Text>
        </View>
        <Icon name="chevron-right" size={24} color={textColor} />
      </GradientCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: {flexDirection: 'row', alignItems: 'center', gap: spacing.lg},
  icon: {
    padding: 13,
    borderRadius: radii.lg,
    backgroundColor: colors.surface.raised,
  },
  texts: {flex: 1},
});
