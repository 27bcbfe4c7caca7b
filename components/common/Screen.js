import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../constants/theme';
import Header from './Header';

/** The frame of a stack screen. actions are IconButtons for the right of the header. */
export default function Screen({ title, subtitle, actions, children }) {
  const navigation = useNavigation();
  return (
    <View style={styles.screen}>
      <Header
        title={title}
        subtitle={subtitle}
        actions={actions}
        onBack={() => navigation.goBack()}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, backgroundColor: COLORS.screen } });
