import { Component } from 'react';
import FailureScreen from './FailureScreen';

export default class ErrorBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  render() {
    const { error } = this.state;
    const { children, FallbackComponent = FailureScreen } = this.props;
    if (!error) return children;
    return <FallbackComponent error={error} onRetry={() => this.setState({ error: null })} />;
  }
}
