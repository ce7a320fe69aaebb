import { createContext, useContext, type Context } from 'react';

import type { Services } from './createServices';

export function useRequiredContext<Value>(context: Context<Value | undefined>): Value {
  const value = useContext(context);
  if (value === undefined) throw new Error('context has no provider above this component');
  return value;
}

export const ServicesContext = createContext<Services | undefined>(undefined);

export function useServices(): Services {
  return useRequiredContext(ServicesContext);
}
