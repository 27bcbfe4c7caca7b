import { Component } from 'react';
import FailureScreen from './FailureScreen';

export default class ErrorBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  render() {
    const { error } = this.state;
    if (!error) return this.props.children;
    return <FailureScreen error={error} onRetry={() => this.setState({ error: null })} />;
  }
}
