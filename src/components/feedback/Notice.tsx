import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../../hooks/accessibility';
import {joinLabels} from '../../i18n/formatText';
import {colors} from '../../themes/theme';
import {cardStyles} from '../layout/Card';
import {InfoRow} from '../layout/InfoRow';

const STATUS_ICONS = {
  info: {icon: 'information-outline', iconColor: 'accent'},
  warning: {icon: 'alert-outline', iconColor: 'warning'},
  error: {icon: 'alert-circle-outline', iconColor: 'error'},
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
    <View style={[cardStyles.card, isError && styles.error]}>
      <InfoRow
        {...STATUS_ICONS[status]}
        title={title}
        detail={message}
        role={isError ? 'alert' : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  error: {
    borderColor: colors.line.error,
    backgroundColor: colors.surface.error,
  },
});
