import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { CrashScreen } from './CrashScreen';

interface CrashBoundaryState {
  hasCrashed: boolean;
}

/** Replaces its children with the crash screen after a render error, and mounts them anew on restart. */
export class CrashBoundary extends Component<PropsWithChildren, CrashBoundaryState> {
  override state: CrashBoundaryState = { hasCrashed: false };

  static getDerivedStateFromError(): CrashBoundaryState {
    return { hasCrashed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return <CrashScreen onRestart={() => this.setState({ hasCrashed: false })} />;
  }
}
