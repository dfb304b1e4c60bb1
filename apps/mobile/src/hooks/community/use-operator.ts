import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Schemas } from '@/api/types';
import { useApi } from '@/hooks/use-api';

export function useOperator(): UseQueryResult<Schemas['Operator']> {
  const api = useApi();
  return useQuery({
    queryKey: ['operator'],
    queryFn: () => api.sendRequest('get', '/operator'),
    staleTime: Infinity,
  });
}
