import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {ClampedText} from '../../../components/base/ClampedText';
import {Icon} from '../../../components/base/Icon';
import {Text} from '../../../components/base/Text';
import {Touchable} from '../../../components/controls/Touchable';
import {cardStyles} from '../../../components/layout/Card';
import {joinLabels} from '../../../i18n/formatText';
import {radii, spacing} from '../../../themes/theme';

interface Props {
  label: string;
  value: string;
  isExpanded: boolean;
  onPress: () => void;
}

/** Displays a value and toggles the OptionList that changes it. */
export function SelectField({
  label,
  value,
  isExpanded,
  onPress,
}: Props): ReactElement {
  return (
    <Touchable
      aria-label={joinLabels(label, value)}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={[
        cardStyles.card,
        styles.field,
        isExpanded && cardStyles.selected,
      ]}>
      <View style={styles.texts}>
        <Text variant="smallBody" color="secondary">
          {label}
        </Text>
        <ClampedText variant="label" numberOfLines={1}>
          {value}
        </ClampedText>
      </View>
      <Icon
        name={isExpanded ? 'chevron-up' : 'chevron-down'}
        color="secondary"
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.md,
    borderRadius: radii.md,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
});
