import { Children, createContext, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import useIsNarrow from '../../hooks/useIsNarrow';

const ColumnContext = createContext(false);

export function useIsInColumn() {
  return use(ColumnContext);
}

/** Lays children out side by side at equal widths. isStackable stacks them in a narrow window. */
export default function Columns({ isStackable = false, children }) {
  const isStacked = useIsNarrow() && isStackable;
  const renderColumn = (child) => child && <View style={!isStacked && styles.column}>{child}</View>;

  return (
    <View style={[styles.columns, !isStacked && styles.row]}>
      <ColumnContext value={true}>{Children.map(children, renderColumn)}</ColumnContext>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { gap: SPACING.sm },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
