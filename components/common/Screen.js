import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../constants/theme';
import Header from './Header';

/** The frame of a stack screen. headerProps are those of Header. */
export default function Screen({ children, ...headerProps }) {
  const navigation = useNavigation();
  return (
    <View style={styles.screen}>
      <Header {...headerProps} onBack={() => navigation.goBack()} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, backgroundColor: COLORS.screen } });
