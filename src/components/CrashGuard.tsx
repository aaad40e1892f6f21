import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { Button } from './Button';
import { Notice } from './Notice';
import { Screen } from './Screen';

interface CrashGuardProps extends PropsWithChildren {
  onHome: () => void;
}

/** Stands in for a screen that throws, and offers the way Home. */
export class CrashGuard extends Component<CrashGuardProps, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  private readonly goHome = (): void => {
    this.props.onHome();
    this.setState({ hasCrashed: false });
  };

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <Screen label="Sorry" title="Something went wrong">
        <Notice
          icon="alert-circle-outline"
          title="This screen could not be shown."
          text="Your progress has not been touched."
        >
          <Button kind="primary" label="Go Home" onPress={this.goHome} />
        </Notice>
      </Screen>
    );
  }
}
