import { useQuery } from '@tanstack/react-query';
import { useApi } from './data';

export function useCampuses() {
  const api = useApi();
  return useQuery({
    queryKey: ['campuses'],
    queryFn: async () => (await api.get('/campuses')).data,
    staleTime: Infinity,
  });
}
