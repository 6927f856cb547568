import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors} from '../../themes/theme';
import {Text} from './Text';

interface Props {
  label: string;
  isHighlighted?: boolean;
}

export function Badge({label, isHighlighted = false}: Props): ReactElement {
  return (
    <View style={[styles.badge, isHighlighted && styles.highlighted]}>
      <Text variant="badge" color={isHighlighted ? 'accent' : 'secondary'}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: 4,
    backgroundColor: colors.surface.primary,
  },
  highlighted: {backgroundColor: colors.surface.selected},
});
