import { modulePolicies, type ModuleKey } from './modules';

/** `site` is what belongs to no module: every member reads it, only the owner changes it. */
export type AccessModule = ModuleKey | 'site';

/** `delete` and `manage` are owner-only in every module. */
export type AccessAction = 'read' | 'write' | 'delete' | 'manage';

export interface Permission {
  /** With a list, any one of the modules grants the permission. */
  module: AccessModule | readonly AccessModule[];
  action: AccessAction;
  /** A lapsed site rejects every action except `read` unless this is set. */
  allowWhenLapsed?: boolean;
}

export interface SiteAccess {
  role: 'owner' | 'member';
  modules: readonly ModuleKey[];
  isLapsed: boolean;
}

export type DenialCode = 'module_disabled' | 'owner_only' | 'site_lapsed';

function getMemberDenial(
  enabledModules: readonly ModuleKey[],
  { module, action }: Permission,
): DenialCode | null {
  const readableModules = [module]
    .flat()
    .filter(key => key === 'site' || enabledModules.includes(key));
  if (readableModules.length === 0) {
    return 'module_disabled';
  }
  const isWritable = readableModules.some(
    key => key !== 'site' && modulePolicies[key].memberAction === 'write',
  );
  return action === 'read' || (action === 'write' && isWritable)
    ? null
    : 'owner_only';
}

/** The server authorizes requests and the app hides controls with this one rule. */
export function getAccessDenial(
  access: SiteAccess,
  permission: Permission,
): DenialCode | null {
  const memberDenial =
    access.role === 'member'
      ? getMemberDenial(access.modules, permission)
      : null;
  if (memberDenial) {
    return memberDenial;
  }
  const needsSubscription =
    permission.action !== 'read' && !permission.allowWhenLapsed;
  return access.isLapsed && needsSubscription ? 'site_lapsed' : null;
}

export function hasPermission(
  access: SiteAccess,
  permission: Permission,
): boolean {
  return getAccessDenial(access, permission) === null;
}
