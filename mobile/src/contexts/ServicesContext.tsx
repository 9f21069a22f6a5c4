/** Gives hooks the services, and refreshes their queries when a change is announced. */
import {
  MutationCache,
  QueryCache,
  QueryClient,
  QueryClientProvider,
  type Query,
} from '@tanstack/react-query';
import { createContext, useEffect, useState, type ReactNode } from 'react';
import type { ChangeTopic } from '@/lib/db/changes';
import type { Logger } from '@/lib/ports/device';
import type { Services } from '@/lib/services';
import { useRequiredContext } from './useRequiredContext';

declare module '@tanstack/react-query' {
  interface Register {
    /** The topics whose changes invalidate the query. */
    queryMeta: { topics: readonly ChangeTopic[] };
  }
}

interface ServicesProviderProps {
  services: Services;
  children: ReactNode;
}

const ServicesContext = createContext<Services | null>(null);

function createQueryClient(logger: Logger): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onError: (error) => logger.logError('query', error) }),
    mutationCache: new MutationCache({ onError: (error) => logger.logError('mutation', error) }),
    // The data is local: it does not wait for a network, and only an announced change ages it.
    // An unobserved query is dropped, so a screen never opens on data that has since been deleted.
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

async function invalidateTopics(
  queryClient: QueryClient,
  topics: readonly ChangeTopic[],
): Promise<void> {
  const predicate = (query: Query) =>
    query.meta?.topics.some((topic) => topics.includes(topic)) ?? false;
  // Invalidation alone would reuse a first fetch that is under way and may predate the change.
  await queryClient.cancelQueries({ predicate });
  await queryClient.invalidateQueries({ predicate });
}

export function ServicesProvider({ services, children }: ServicesProviderProps) {
  const { changes, platform } = services.context;
  const [queryClient] = useState(() => createQueryClient(platform.logger));

  useEffect(
    () => changes.subscribeToAll((topics) => void invalidateTopics(queryClient, topics)),
    [changes, queryClient],
  );

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesProvider');
}
