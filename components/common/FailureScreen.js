import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../constants/theme';
import ErrorState from './ErrorState';
import Header from './Header';

/** A whole-screen ErrorState that needs neither the database nor the navigator. */
export default function FailureScreen(props) {
  return (
    <View style={styles.screen}>
      <Header title="Esquadro" />
      <ErrorState {...props} />
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, backgroundColor: COLORS.screen } });
