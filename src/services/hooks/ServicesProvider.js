import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {ServicesContext} from './ServicesContext.js';

// The services cache and time out by themselves. A query only tracks the state
// of one call for as long as its screen is mounted.
const QUERY_OPTIONS = {
  networkMode: 'always',
  retry: false,
  gcTime: 0,
  staleTime: Infinity,
};

const isQueryIncomplete = ({state}) =>
  state.status === 'error' || state.data?.isPartial === true;

/** Provides the services, and reruns incomplete queries when the network returns. */
const ServicesProvider = ({services, children}) => {
  const [queryClient] = useState(
    () =>
      new QueryClient({
        defaultOptions: {queries: QUERY_OPTIONS, mutations: QUERY_OPTIONS},
      }),
  );

  useEffect(
    () =>
      services.network.subscribe(isOnline => {
        if (isOnline) {
          queryClient.refetchQueries({
            type: 'active',
            predicate: isQueryIncomplete,
          });
        }
      }),
    [services, queryClient],
  );

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
};

export default ServicesProvider;
