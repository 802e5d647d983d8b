import { Component, type ReactNode } from 'react';

import { RecoveryScreen } from './RecoveryScreen';

interface ErrorBoundaryState {
  error: Error | null;
}

export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { error: null };

  static getDerivedStateFromError(error: Error): ErrorBoundaryState {
    return { error };
  }

  override render(): ReactNode {
    const { error } = this.state;
    if (error === null) return this.props.children;
    return (
      <RecoveryScreen
        failure="render"
        error={error}
        onRetry={() => this.setState({ error: null })}
      />
    );
  }
}
