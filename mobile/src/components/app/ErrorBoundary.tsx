import { Component, type ReactNode } from 'react';

import { useTranslation } from '../../locales';
import { Button, EmptyState, Screen } from '../ui';

function RecoveryScreen({ onRetry }: { onRetry: () => void }) {
  const t = useTranslation();
  return (
    <Screen hidesOfflineBanner footer={<Button label={t('common.recovery.action')} onPress={onRetry} />}>
      <EmptyState
        icon="washing-machine-alert"
        tone="warning"
        title={t('common.recovery.title')}
        message={t('common.recovery.message')}
      />
    </Screen>
  );
}

type ErrorBoundaryProps = { children: ReactNode; onRetry: () => void };

/** Shows the recovery screen after a render error. Timers and their notifications live outside React and go on. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  private readonly retryRender = () => {
    this.props.onRetry();
    this.setState({ hasError: false });
  };

  override render() {
    return this.state.hasError ? <RecoveryScreen onRetry={this.retryRender} /> : this.props.children;
  }
}
