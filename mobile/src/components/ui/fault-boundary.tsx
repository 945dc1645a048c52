import { t } from '@lingui/core/macro';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactElement, type ReactNode } from 'react';

import { forgetAnswers } from '@/api/cache';

import { Button } from './button';
import { EmptyStateCard } from './states';

interface WayOut {
  label: string;
  onPress: () => void;
}

interface FaultBoundaryProps {
  /** Leads away from what failed. Left out where the tab bar does that. */
  wayOut?: WayOut;
  children: ReactNode;
}

/** Keeps a fault in one screen or sheet from blanking the app. */
export class FaultBoundary extends Component<FaultBoundaryProps, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    const { wayOut, children } = this.props;
    if (!this.state.hasFailed) return children;
    return <FaultNotice wayOut={wayOut} onRetry={() => this.setState({ hasFailed: false })} />;
  }
}

function FaultNotice({ wayOut, onRetry }: { wayOut?: WayOut; onRetry: () => void }): ReactElement {
  const reload = (): void => {
    // A saved answer may be the cause, and would fail again.
    forgetAnswers();
    onRetry();
  };
  return (
    <EmptyStateCard
      icon={TriangleAlert}
      tone="warning"
      title={t`The app hit a fault`}
      message={t`It is on this phone only, and changes nothing on the server. If you need to close a trade now, use MetaTrader.`}
    >
      {wayOut && <Button {...wayOut} />}
      <Button label={t`Reload`} variant={wayOut ? 'secondary' : 'primary'} onPress={reload} />
    </EmptyStateCard>
  );
}
