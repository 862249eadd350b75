import { useCallback, useMemo, useState } from 'react';
import { useApi } from '../../libs/hooks/useApi';
import { useRemoteData, type RemoteData } from '../../libs/hooks/useRemoteData';
import { createSearch } from '../../libs/utils/search.utils';
import type { IdeaFilters } from '../../services/remote.service';
import type { Idea } from '../../types/generated';

interface IdeaResults extends RemoteData<Idea[]> {
  /** The loaded ideas that match the query. */
  matches: Idea[];
  /** True once any request has succeeded, whatever its filters. */
  hasEverLoaded: boolean;
}

/** The server applies `filters`; `query` searches the names and shops locally. */
export function useIdeas(filters: IdeaFilters, query: string): IdeaResults {
  const api = useApi();
  const remoteData = useRemoteData(
    useCallback(() => api.getIdeas(filters), [api, filters]),
  );
  const { data } = remoteData;
  const search = useMemo(
    () => createSearch(data ?? [], idea => `${idea.name} ${idea.shop}`),
    [data],
  );
  const matches = useMemo(() => search(query), [search, query]);

  const [hasEverLoaded, setHasEverLoaded] = useState(false);
  if (data && !hasEverLoaded) {
    setHasEverLoaded(true);
  }

  return { ...remoteData, matches, hasEverLoaded };
}
