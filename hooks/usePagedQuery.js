import { useState } from 'react';
import useQuery from './useQuery';

const PAGE_SIZE = 100;

/** useQuery for a list: runs query(connection, { ...filters, limit }) and raises limit on demand. */
export default function usePagedQuery(query, filters) {
  const filtersJson = JSON.stringify(filters);
  const [paging, setPaging] = useState(null);
  const limit = paging?.filtersJson === filtersJson ? paging.limit : PAGE_SIZE;
  const result = useQuery(query, { ...filters, limit });

  function loadNextPage() {
    if (result.data?.length === limit) setPaging({ filtersJson, limit: limit + PAGE_SIZE });
  }

  return { ...result, loadNextPage };
}
