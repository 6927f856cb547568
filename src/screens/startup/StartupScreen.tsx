import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppLogo} from '../../components/base/AppLogo';
import {EmptyState} from '../../components/feedback/EmptyState';
import {Screen} from '../../components/layout/Screen';

interface Props {
  hasFailed: boolean;
  onRetry: () => void;
}

/** Continues the native launch screen until the library is open. */
export function StartupScreen({hasFailed, onRetry}: Props): ReactElement {
  const {t} = useTranslation();
  if (!hasFailed) {
    return (
      <View style={styles.launch}>
        <AppLogo size={104} />
      </View>
    );
  }
  return (
    <Screen>
      <EmptyState
        icon="database-alert-outline"
        title={t('errors.startupTitle')}
        message={t('errors.startupMessage')}
        action={{label: t('actions.retry'), onPress: onRetry}}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  launch: {flex: 1, alignItems: 'center', justifyContent: 'center'},
});
