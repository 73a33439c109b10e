import { Component, type ReactNode } from 'react';
import { reportCrash } from '../device/crash-reports';
import { NothingHere, Screen } from '.';

/** Catches a screen that fails to draw, so that a fan can still get back to their ticket. */
export class CrashScreen extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override componentDidCatch(error: Error): void {
    reportCrash(error);
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <Screen headerless>
        <NothingHere
          icon="alert-circle-outline"
          title="Something went wrong"
          message="Your basket and your orders are safe."
          action={{ label: 'Start again', onPress: () => this.setState({ crashed: false }) }}
        />
      </Screen>
    );
  }
}
