import { createContext, use } from 'react';

import type { ServiceContext } from '../services/context';

export const ServicesContext = createContext<ServiceContext | null>(null);

export function useServices(): ServiceContext {
  const context = use(ServicesContext);
  if (!context) throw new Error('useServices requires a ServicesContext provider');
  return context;
}
