import {Component, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../layout/Screen';
import {EmptyState} from './EmptyState';

function RecoveryScreen({onRetry}: {onRetry: () => void}): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="alert-circle-outline"
        title={t('errors.crashTitle')}
        message={t('errors.crashMessage')}
        action={{label: t('actions.retry'), onPress: onRetry}}
      />
    </Screen>
  );
}

interface State {
  hasError: boolean;
}

/** Retrying mounts the children again, which resets navigation. */
export class ErrorBoundary extends Component<{children: ReactNode}, State> {
  override state: State = {hasError: false};

  static getDerivedStateFromError(): State {
    return {hasError: true};
  }

  override render(): ReactNode {
    return this.state.hasError ? (
      <RecoveryScreen onRetry={() => this.setState({hasError: false})} />
    ) : (
      this.props.children
    );
  }
}
