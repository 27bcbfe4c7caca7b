import { FlatList } from 'react-native';
import QueryResult from './QueryResult';

/** A virtualised list of a usePagedQuery result, whose rows have an id. */
export default function PagedList({ result, renderRow, emptyState }) {
  return (
    <QueryResult result={result}>
      {(rows) =>
        rows.length === 0 ? (
          emptyState
        ) : (
          <FlatList
            data={rows}
            windowSize={5}
            renderItem={({ item }) => renderRow(item)}
            onEndReached={result.loadNextPage}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
          />
        )
      }
    </QueryResult>
  );
}
