import {
  buildRecordLink,
  buildSignUpLink,
} from '@siteroll/core/sites/deepLinks';
import { randomUUID } from 'node:crypto';
import { parseDeepLink } from '../../src/navigation/parseDeepLink';

test('a sign-up link carries its address', () => {
  expect(parseDeepLink(buildSignUpLink('ana+crew@example.com'))).toEqual({
    name: 'SignUp',
    params: { email: 'ana+crew@example.com' },
  });
});

test('a record link carries its site and record', () => {
  const params = { siteId: randomUUID(), type: 'task', id: randomUUID() };
  expect(parseDeepLink(buildRecordLink(params.siteId, params))).toEqual({
    name: 'RecordRedirect',
    params,
  });
});

test('a malformed address is dropped from a sign-up link', () => {
  expect(parseDeepLink('siteroll://signup?email=%E0')).toEqual({
    name: 'SignUp',
    params: {},
  });
});

test.each(['siteroll://', 'siteroll://sites/1/task/2'])(
  '%s is ignored',
  url => {
    expect(parseDeepLink(url)).toBeNull();
  },
);
