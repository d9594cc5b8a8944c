import type { ComponentProps } from 'react';
import { useSite } from '../../hooks/sites/useSite';
import { Screen } from '../ui';
import { SiteBanner } from './SiteBanner';

/** A screen that names the open site and shows its read-only and offline states. */
export function SiteScreen({
  banner,
  ...screenProps
}: ComponentProps<typeof Screen>) {
  const site = useSite();
  return (
    <Screen
      subtitle={site.name}
      {...screenProps}
      banner={
        <>
          <SiteBanner />
          {banner}
        </>
      }
    />
  );
}
