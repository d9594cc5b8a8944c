import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/DeviceContext';
import { AppServicesContext } from '../../hooks/app/useAppServices';
import { useRefetchTriggers } from '../../hooks/app/useRefetchTriggers';
import { loadAppServices, type AppServices } from '../../services/appServices';
import { useErrorBoundary } from 'react-error-boundary';
import { LaunchView } from './LaunchView';

export function AppServicesProvider({ children }: { children: ReactNode }) {
  const device = useDevice();
  const { i18n } = useTranslation();
  const { showBoundary } = useErrorBoundary();
  const [appServices, setAppServices] = useState<AppServices | null>(null);
  useRefetchTriggers();

  useEffect(() => {
    loadAppServices(device, i18n).then(setAppServices, showBoundary);
  }, [device, i18n, showBoundary]);

  return appServices ? (
    <AppServicesContext value={appServices}>{children}</AppServicesContext>
  ) : (
    <LaunchView />
  );
}
