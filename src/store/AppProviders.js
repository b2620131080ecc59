import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {I18nextProvider} from 'react-i18next';
import {Provider} from 'react-redux';
import {ServicesContext} from '../hooks/useServices';
import {connectStore, createStore} from './createStore';

// The data is local: service events refresh it, and it is dropped with its screen, vault data included.
const QUERY_DEFAULTS = {
  queries: {
    networkMode: 'always',
    retry: false,
    gcTime: 0,
    refetchOnWindowFocus: false,
    structuralSharing: false,
  },
  mutations: {networkMode: 'always', gcTime: 0},
};

export default function AppProviders({services, children}) {
  const [store] = useState(() => createStore(services));
  const [queryClient] = useState(
    () => new QueryClient({defaultOptions: QUERY_DEFAULTS}),
  );
  useEffect(() => connectStore(store, services), [store, services]);

  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <QueryClientProvider client={queryClient}>
          <I18nextProvider i18n={services.language.i18n}>
            {children}
          </I18nextProvider>
        </QueryClientProvider>
      </Provider>
    </ServicesContext>
  );
}
