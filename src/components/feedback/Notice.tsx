import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../../hooks/useAccessibility';
import {joinLabels} from '../../i18n/formatText';
import {colors, spacing} from '../../themes/theme';
import {Icon} from '../base/Icon';
import {Text} from '../base/Text';
import {cardStyles} from '../layout/Card';

const STATUS_ICONS = {
  info: {name: 'information-outline', color: 'accent'},
  warning: {name: 'alert-outline', color: 'warning'},
  error: {name: 'alert-circle-outline', color: 'error'},
} as const;

interface Props {
  status: keyof typeof STATUS_ICONS;
  title: string;
  message?: string;
}

/** An inline message. An error is also announced to screen readers. */
export function Notice({status, title, message}: Props): ReactElement {
  const isError = status === 'error';
  useAnnouncement(isError ? joinLabels(title, message) : null);
  return (
    <View
      accessible
      role={isError ? 'alert' : undefined}
      style={[cardStyles.card, styles.notice, isError && styles.error]}>
      <Icon {...STATUS_ICONS[status]} />
      <View style={styles.texts}>
        <Text variant="label">{title}</Text>
        {message !== undefined && (
          <Text variant="smallBody" color="secondary">
            {message}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {flexDirection: 'row', gap: spacing.md, padding: 14},
  error: {
    borderColor: colors.line.error,
    backgroundColor: colors.surface.error,
  },
  texts: {flex: 1, gap: 2},
});
