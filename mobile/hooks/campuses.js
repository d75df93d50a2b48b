import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useCachedCampuses } from '../stores/campuses';
import { useApi } from './data';

/** `{data, error, refetch}`. `data` is the cached list until the server responds. */
export function useCampuses() {
  const api = useApi();
  const { data, error, refetch } = useQuery({
    queryKey: ['campuses'],
    queryFn: async () => (await api.get('/campuses')).data,
    staleTime: Infinity,
  });

  useEffect(() => {
    if (data) useCachedCampuses.setState({ campuses: data });
  }, [data]);

  const campuses = useCachedCampuses((cache) => data ?? cache.campuses);
  return { data: campuses, error: campuses ? null : error, refetch };
}
