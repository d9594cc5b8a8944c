import { emailSchema, idSchema } from '@siteroll/core/contracts/fields';
import { recordLinkSchema } from '@siteroll/core/contracts/recordLink';
import type { RootStackParamList } from './routes';

export type DeepLink =
  | { name: 'SignUp'; params: RootStackParamList['SignUp'] }
  | { name: 'Attention'; params?: undefined }
  | { name: 'RecordRedirect'; params: RootStackParamList['RecordRedirect'] };

const recordParamsSchema = recordLinkSchema.extend({ siteId: idSchema });

function decodeEmail(encodedEmail = ''): string | undefined {
  try {
    return emailSchema.parse(decodeURIComponent(encodedEmail));
  } catch {
    return undefined;
  }
}

/** Parses the links that `@siteroll/core/sites/deepLinks` builds. */
export function parseDeepLink(url: string): DeepLink | null {
  const signUpMatch = /\/signup(?:\?email=([^&]*))?$/.exec(url);
  if (signUpMatch) {
    return { name: 'SignUp', params: { email: decodeEmail(signUpMatch[1]) } };
  }
  if (url.endsWith('/attention')) {
    return { name: 'Attention' };
  }
  const [, siteId, type, id] =
    /\/sites\/([^/]+)\/([^/]+)\/([^/]+)$/.exec(url) ?? [];
  const recordParams = recordParamsSchema.safeParse({ siteId, type, id });
  return recordParams.success
    ? { name: 'RecordRedirect', params: recordParams.data }
    : null;
}
