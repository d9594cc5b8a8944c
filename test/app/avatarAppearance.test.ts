import { getInitials } from '../../src/components/ui/avatarAppearance';

test.each([
  ['Theo Marsh', 'TM'],
  ['  rosa  de la  vega ', 'RV'],
  ['sam@example.com', 'S'],
  ['𠮷田 花子', '𠮷花'],
  ['', ''],
])('getInitials("%s") is "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
