import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon, type IconName} from '../../components/base/Icon';
import {Text} from '../../components/base/Text';
import {GradientCard} from '../../components/layout/GradientCard';
import {useIsTextLarge} from '../../hooks/useIsTextLarge';
import {spacing} from '../../themes/theme';

interface Props {
  icon: IconName;
  title: string;
  message: string;
}

export function SummaryCard({icon, title, message}: Props): ReactElement {
  const isTextLarge = useIsTextLarge();
  // The outer View keeps GradientCard from growing to fill a short screen.
  return (
    <View>
      <GradientCard color="blue" style={styles.card}>
        {!isTextLarge && <Icon name={icon} size={40} />}
        <View style={styles.texts}>
          <Text variant="heading">{title}</Text>
          <Text variant="smallBody">{message}</Text>
        </View>
      </GradientCard>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: spacing.lg},
  texts: {flex: 1, gap: spacing.xs},
});
