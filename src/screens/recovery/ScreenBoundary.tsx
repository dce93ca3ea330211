import { Component, type ReactNode } from 'react';
import { BrokenScreen } from './BrokenScreen';

interface Props {
  children: ReactNode;
}

interface State {
  broken: boolean;
}

/** Keeps an error in drawing one screen from taking the rest of the app with it. */
export class ScreenBoundary extends Component<Props, State> {
  state: State = { broken: false };

  static getDerivedStateFromError(): State {
    return { broken: true };
  }

  render(): ReactNode {
    return this.state.broken ? (
      <BrokenScreen onRetry={() => this.setState({ broken: false })} />
    ) : (
      this.props.children
    );
  }
}
