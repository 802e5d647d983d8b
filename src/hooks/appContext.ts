import { useContext } from 'react';

import { type AppServices, ServicesContext } from '@/contexts/ServicesContext';
import type { NativeViews } from '@/ports/nativeViews';
import type { AppContext } from '@/services/context';

function useServices(): AppServices {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('A data hook was called outside ServicesContext');
  return services;
}

/** For other hooks only: screens read and write through the hook of a resource. */
export function useAppContext(): AppContext {
  return useServices().context;
}

export function useNativeViews(): NativeViews {
  return useServices().views;
}
