import fc from 'fast-check';
import { defaultModuleKeys, moduleKeys } from '@siteroll/core/access/modules';
import {
  getAccessDenial,
  hasPermission,
} from '@siteroll/core/access/permissions';

const member = { role: 'member', modules: defaultModuleKeys, isLapsed: false };
const lapsedOwner = { role: 'owner', modules: [], isLapsed: true };

test.each([
  ['tasks', 'write', null],
  ['documents', 'read', null],
  ['documents', 'write', 'owner_only'],
  ['site', 'read', null],
  ['site', 'write', 'owner_only'],
  ['ledger', 'read', 'module_disabled'],
  [['ledger', 'tasks'], 'write', null],
  [['ledger', 'sops'], 'write', 'owner_only'],
])('default member: %s %s is denied with %s', (module, action, expected) => {
  expect(getAccessDenial(member, { module, action })).toBe(expected);
});

test('no set of modules lets a member delete or manage', () => {
  fc.assert(
    fc.property(
      fc.subarray(moduleKeys),
      fc.constantFrom(...moduleKeys, 'site'),
      fc.constantFrom('delete', 'manage'),
      (modules, module, action) => {
        expect(hasPermission({ ...member, modules }, { module, action })).toBe(
          false,
        );
      },
    ),
    { seed: 1 },
  );
});

test.each([
  [{ module: 'tasks', action: 'read' }, null],
  [{ module: 'tasks', action: 'write' }, 'site_lapsed'],
  [{ module: 'site', action: 'delete', allowWhenLapsed: true }, null],
])('owner of a lapsed site: %j is denied with %s', (permission, expected) => {
  expect(getAccessDenial(lapsedOwner, permission)).toBe(expected);
});
