import type {ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {spacing} from '../../themes/theme';
import {Icon, type IconName} from '../base/Icon';
import {Text} from '../base/Text';
import {Button} from '../controls/Button';

interface Props {
  icon: IconName;
  title: string;
  message: string;
  action?: {label: string; onPress: () => void};
}

/** Fills its parent with an explanation and the next step. */
export function EmptyState({
  icon,
  title,
  message,
  action,
}: Props): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}>
      <Icon name={icon} size={64} color="tertiary" />
      <Text variant="heading" role="heading" isCentered style={styles.text}>
        {title}
      </Text>
      <Text
        variant="smallBody"
        color="secondary"
        isCentered
        style={styles.text}>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xxl,
  },
  text: {width: '100%', maxWidth: 360},
  action: {marginTop: spacing.md, maxWidth: '100%'},
});
