import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { Permission } from '@siteroll/core/access/permissions';
import type { ComponentType } from 'react';
import { SiteGuard } from '../components/site/SiteGuard';
import type { ScreenName, ScreenProps } from './routes';

/** A `Permission` also requires an open site. */
type ScreenAccess = 'signedOut' | 'account' | Permission;

export interface ScreenDefinition {
  name: ScreenName;
  access: ScreenAccess;
  component: ComponentType;
  options?: NativeStackNavigationOptions;
}

export function defineScreen<Name extends ScreenName>(
  name: Name,
  Component: ComponentType<ScreenProps<Name>>,
  access: ScreenAccess,
  options?: NativeStackNavigationOptions,
): ScreenDefinition {
  function GuardedScreen(props: ScreenProps<Name>) {
    const screen = <Component {...props} />;
    return typeof access === 'string' ? (
      screen
    ) : (
      <SiteGuard permission={access}>{screen}</SiteGuard>
    );
  }
  return { name, access, options, component: GuardedScreen as ComponentType };
}
