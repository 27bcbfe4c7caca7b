import { Component } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../constants/theme';
import ErrorState from './ErrorState';
import Header from './Header';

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

const styles = StyleSheet.create({ screen: { flex: 1, backgroundColor: COLORS.screen } });

/** A whole-screen ErrorState that needs neither the database nor the navigator. */
export function FailureScreen(props) {
  return (
    <View style={styles.screen}>
      <Header title="Esquadro" />
      <ErrorState {...props} />
    </View>
  );
}
