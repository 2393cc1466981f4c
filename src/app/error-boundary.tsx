import { Component, type ReactNode } from "react";
import { FatalErrorScreen } from "./fatal-error-screen";

type Props = { children: ReactNode };
type State = { hasError: boolean };

export class ErrorBoundary extends Component<Props, State> {
  state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  render(): ReactNode {
    if (this.state.hasError) {
      return (
        <FatalErrorScreen cause="renderError" onRetry={() => this.setState({ hasError: false })} />
      );
    }
    return this.props.children;
  }
}
