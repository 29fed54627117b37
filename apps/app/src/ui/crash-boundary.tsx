import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, type ReactNode } from 'react';
import { goBack } from '../navigation/go';
import { restartApp } from '../platform/lifecycle';
import { Button } from './button';
import { Screen } from './screen';
import { EmptyState } from './states';

interface CrashBoundaryProps {
  /** For children that draw nothing themselves. */
  silent?: boolean;
  children: ReactNode;
}

/** Stands in for a screen that threw, or whose code could not be fetched. */
export class CrashBoundary extends Component<CrashBoundaryProps, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    if (this.props.silent) return null;
    return (
      <Screen title="This screen did not open" onBack={goBack}>
        <EmptyState
          icon={CircleAlert}
          title="Your cart and orders are safe"
          message="Check your connection, then try again."
        >
          <Button label="Try again" onPress={restartApp} />
        </EmptyState>
      </Screen>
    );
  }
}
