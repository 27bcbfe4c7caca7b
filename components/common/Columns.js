import { Children, createContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';

/** The number of columns in the enclosing row, or 0 outside one. */
export const ColumnCountContext = createContext(0);

/** Lays children out side by side at equal widths. */
export default function Columns({ children }) {
  return (
    <View style={styles.row}>
      <ColumnCountContext value={Children.toArray(children).length}>
        {Children.map(children, (child) => child && <View style={styles.column}>{child}</View>)}
      </ColumnCountContext>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  column: { flex: 1 },
});
