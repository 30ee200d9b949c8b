import {Component, type ReactNode} from 'react';
import {RecoveryScreen} from './RecoveryScreen';

interface State {
  broken: boolean;
}

/** Replaces only the screens after a render error. The services live above it and keep syncing. */
export class RecoveryBoundary extends Component<{children: ReactNode}, State> {
  override state: State = {broken: false};

  static getDerivedStateFromError(): State {
    return {broken: true};
  }

  override render(): ReactNode {
    return this.state.broken ? (
      <RecoveryScreen
        cause="render"
        onRetry={() => this.setState({broken: false})}
      />
    ) : (
      this.props.children
    );
  }
}
