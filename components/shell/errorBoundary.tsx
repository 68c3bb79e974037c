import { Component, type ReactNode } from "react";

type Props = {
  children: ReactNode;
  fallback(error: unknown, drawAgain: () => void): ReactNode;
};
type State = { caught: { error: unknown } | null };

export class ErrorBoundary extends Component<Props, State> {
  state: State = { caught: null };

  static getDerivedStateFromError(error: unknown): State {
    return { caught: { error } };
  }

  render() {
    const { caught } = this.state;
    if (!caught) return this.props.children;
    const drawAgain = () => this.setState({ caught: null });
    return this.props.fallback(caught.error, drawAgain);
  }
}
