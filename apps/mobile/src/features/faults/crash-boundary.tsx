import { Component, type ReactNode } from 'react';
import { useCommonText } from '../../i18n';
import { EmptyState, Screen } from '../../ui';
import { reportError } from './error-reports';

function Crashed({ onRetry }: { onRetry(): void }): ReactNode {
  const t = useCommonText();
  return (
    <Screen title={t('appName')}>
      <EmptyState message={t('crashed')} action={{ label: t('retry'), onPress: onRetry }} />
    </Screen>
  );
}

/** Keeps a crash to its own screen, which then offers Back and Retry. */
export class CrashBoundary extends Component<{ children: ReactNode; onRetry(): void }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override componentDidCatch(error: Error): void {
    reportError(error);
  }

  override render(): ReactNode {
    const retry = (): void => {
      this.props.onRetry();
      this.setState({ crashed: false });
    };
    return this.state.crashed ? <Crashed onRetry={retry} /> : this.props.children;
  }
}
