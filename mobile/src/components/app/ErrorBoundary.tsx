import { useQueryClient } from '@tanstack/react-query';
import { Component, useTransition, type ReactNode } from 'react';

import { useTranslation } from '../../locales';
import { Button, EmptyState, Screen } from '../ui';

function RecoveryScreen({ onRetry }: { onRetry: () => void }) {
  const t = useTranslation();
  const queryClient = useQueryClient();
  const [isRefetching, startRefetch] = useTransition();

  function refetchAndRetry(): void {
    // Cached data may have caused the error, and would cause it again.
    startRefetch(() => queryClient.invalidateQueries({ refetchType: 'all' }).then(onRetry));
  }

  return (
    <Screen
      hidesOfflineBanner
      footer={<Button label={t('common.recovery.action')} loading={isRefetching} onPress={refetchAndRetry} />}
    >
      <EmptyState
        icon="washing-machine-alert"
        tone="warning"
        title={t('common.recovery.title')}
        message={t('common.recovery.message')}
      />
    </Screen>
  );
}

/** Shows the recovery screen after a render error. Timers and their notifications live outside React and go on. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return <RecoveryScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}
