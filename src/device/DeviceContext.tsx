import { createContext, useContext, type ReactNode } from 'react';
import type { DeviceServices } from './deviceServices';

const DeviceContext = createContext<DeviceServices | null>(null);

interface DeviceProviderProps {
  services: DeviceServices;
  children: ReactNode;
}

export function DeviceProvider({ services, children }: DeviceProviderProps) {
  return <DeviceContext value={services}>{children}</DeviceContext>;
}

export function useDevice(): DeviceServices {
  const services = useContext(DeviceContext);
  if (!services) {
    throw new Error('useDevice must be called inside a DeviceProvider');
  }
  return services;
}
