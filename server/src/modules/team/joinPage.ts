import { teamRoutes } from '@siteroll/core/contracts/team';
import { buildSignUpLink } from '@siteroll/core/sites/deepLinks';
import type { RouteContext } from '../../http/routeHandler';
import { buildBrandedHtml } from '../../services/mail/mailTemplate';

export function buildJoinUrl(publicUrl: string, email: string): string {
  return `${publicUrl}${teamRoutes.getJoinPage.path}?email=${encodeURIComponent(email)}`;
}

/** Mail clients do not link custom URL schemes, so invites link to this page. It reads nothing from the database. */
export async function renderJoinPage({
  query,
  reply,
  services,
}: RouteContext<typeof teamRoutes.getJoinPage>): Promise<Buffer> {
  reply
    .type('text/html; charset=utf-8')
    .header(
      'content-security-policy',
      "default-src 'none'; img-src 'self'; style-src 'unsafe-inline'; frame-ancestors 'none'",
    );
  return Buffer.from(
    buildBrandedHtml(services.publicUrl, {
      heading: 'Join your team on Siteroll',
      paragraphs: [
        `Create an account, or sign in, with ${query.email || 'the address that was invited'}. Your sites will be waiting on Home.`,
      ],
      action: { label: 'Open Siteroll', url: buildSignUpLink(query.email) },
      footnote:
        'Nothing happens? Install Siteroll on your phone, then open this page there.',
    }),
  );
}
