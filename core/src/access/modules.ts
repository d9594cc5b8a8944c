interface ModulePolicy {
  /** The most that a member can do when the module is enabled for them. */
  memberAction: 'read' | 'write';
  isDefault: boolean;
}

/** The modules that an owner can enable for each member. */
export const modulePolicies = {
  photos: { memberAction: 'write', isDefault: true },
  tasks: { memberAction: 'write', isDefault: true },
  walkthroughs: { memberAction: 'write', isDefault: true },
  issues: { memberAction: 'write', isDefault: true },
  maintenance: { memberAction: 'write', isDefault: true },
  todos: { memberAction: 'write', isDefault: true },
  inventory: { memberAction: 'write', isDefault: true },
  documents: { memberAction: 'read', isDefault: true },
  sops: { memberAction: 'read', isDefault: true },
  contacts: { memberAction: 'read', isDefault: true },
  secretNotes: { memberAction: 'read', isDefault: false },
  assistant: { memberAction: 'write', isDefault: false },
  bills: { memberAction: 'read', isDefault: false },
  ledger: { memberAction: 'read', isDefault: false },
} as const satisfies Record<string, ModulePolicy>;

export type ModuleKey = keyof typeof modulePolicies;

export const moduleKeys = Object.keys(modulePolicies) as ModuleKey[];

export const defaultModuleKeys = moduleKeys.filter(
  key => modulePolicies[key].isDefault,
);

export function isDefaultAccess(modules: readonly ModuleKey[]): boolean {
  return moduleKeys.every(
    key => modules.includes(key) === modulePolicies[key].isDefault,
  );
}
