import { createContext } from 'react';

import type { Services } from './createServices';
import { useRequiredContext } from './useRequiredContext';

export const ServicesContext = createContext<Services | undefined>(undefined);

export function useServices(): Services {
  return useRequiredContext(ServicesContext);
}
