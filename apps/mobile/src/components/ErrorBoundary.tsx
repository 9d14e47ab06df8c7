import { Component } from 'react';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { DesignProvider, ErrorState, Screen } from '../design';

function CrashNotice({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <DesignProvider>
      <Screen>
        <ErrorState
          title={t('common.crash.title')}
          message={t('common.crash.message')}
          onRetry={onRetry}
        />
      </Screen>
    </DesignProvider>
  );
}

/** Reports nothing: an error's message may contain user content. */
export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (this.state.hasError) {
      return <CrashNotice onRetry={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}
