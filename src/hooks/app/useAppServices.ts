import { createContext, useContext } from 'react';
import type { AppServices } from '../../services/appServices';

export const AppServicesContext = createContext<AppServices | null>(null);

export function useAppServices(): AppServices {
  const appServices = useContext(AppServicesContext);
  if (!appServices) {
    throw new Error('useAppServices requires AppServicesProvider');
  }
  return appServices;
}
