import { brandColors, brandName } from '@siteroll/core/brand/mark';
import { systemRoutes } from '@siteroll/core/contracts/system';
import { html } from '@siteroll/core/pdf/html';
import type { Mail } from './mailer';

/** Every value is plain text, which the template escapes. */
export interface BrandedContent {
  heading: string;
  paragraphs: string[];
  listItems?: { title: string; detail: string }[];
  code?: string;
  action?: { label: string; url: string };
  footnote: string;
}

// Mail clients drop style sheets, so styles are inline.
const styles = {
  body: 'margin:0;padding:32px 16px;background:#F5F5F7;color:#1C1C1E;font:16px/1.5 Inter,-apple-system,Segoe UI,Roboto,Arial,sans-serif',
  column: 'max-width:480px;margin:0 auto',
  brand: 'margin:0 0 20px;font-size:20px;font-weight:700',
  mark: 'vertical-align:middle;margin-right:8px',
  card: 'padding:24px;background:#FFFFFF;border-radius:16px;overflow-wrap:break-word',
  heading: 'margin:0;font-size:22px;line-height:1.3',
  paragraph: 'margin:12px 0 0',
  listItem: 'margin:12px 0 0;padding:12px 0 0;border-top:1px solid #DCDCE1',
  detail: 'color:#5F5F64;font-size:14px',
  code: 'margin:20px 0 0;padding:16px;background:#EBEBF0;border-radius:12px;font-size:32px;font-weight:700;letter-spacing:8px;text-align:center',
  action: `display:block;margin:20px 0 0;padding:13px;background:${brandColors.green};border-radius:999px;color:${brandColors.white};font-weight:600;text-align:center;text-decoration:none`,
  footnote: 'margin:16px 8px 0;color:#5F5F64;font-size:13px',
};

export function buildBrandedHtml(
  publicUrl: string,
  {
    heading,
    paragraphs,
    listItems = [],
    code,
    action,
    footnote,
  }: BrandedContent,
): string {
  const markUrl = publicUrl + systemRoutes.getBrandMark.path;
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${heading}</title>
      </head>
      <body style="${styles.body}">
        <div style="${styles.column}">
          <p style="${styles.brand}">
            <img
              src="${markUrl}"
              alt=""
              width="40"
              height="40"
              style="${styles.mark}"
            />
            ${brandName}
          </p>
          <div style="${styles.card}">
            <h1 style="${styles.heading}">${heading}</h1>
            ${paragraphs.map(paragraph => html`<p style="${styles.paragraph}">${paragraph}</p>`)}
            ${listItems.map(({ title, detail }) => html`<p style="${styles.listItem}"><strong>${title}</strong><br /><span style="${styles.detail}">${detail}</span></p>`)}
            ${code && html`<p style="${styles.code}">${code}</p>`}
            ${action && html`<a href="${action.url}" style="${styles.action}">${action.label}</a>`}
          </div>
          <p style="${styles.footnote}">${footnote}</p>
        </div>
      </body>
    </html>`.markup;
}

export function buildMail(
  publicUrl: string,
  { to, subject, ...content }: BrandedContent & Pick<Mail, 'to' | 'subject'>,
): Mail {
  const {
    heading,
    paragraphs,
    listItems = [],
    code,
    action,
    footnote,
  } = content;
  const textBlocks = [
    heading,
    ...paragraphs,
    ...listItems.map(({ title, detail }) => `${title}\n${detail}`),
    code,
    action && `${action.label}: ${action.url}`,
    footnote,
  ];
  return {
    to,
    subject,
    text: textBlocks.filter(Boolean).join('\n\n'),
    html: buildBrandedHtml(publicUrl, content),
  };
}
