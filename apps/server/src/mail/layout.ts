import { colors, radii } from '@tenon/brand';
import type { Language } from '@tenon/domain';
import { html, type Markup } from '../html/markup';
import type { Block, Letter } from './delivery';

export const logoContentId = 'logo@tenon';

// Mail programs drop style sheets, and some lay out nothing but tables.
const styles = {
  body: `margin:0;padding:24px 12px;background:${colors.canvas}`,
  frame: `max-width:520px;margin:0 auto;font:16px/1.5 Inter,'Segoe UI',Helvetica,Arial,sans-serif;color:${colors.text}`,
  brand: 'padding:0 8px 16px;font-size:20px;font-weight:700',
  logo: 'margin-right:8px;vertical-align:middle',
  card: `padding:28px 24px 12px;border-radius:${radii.summary}px;background:${colors.card};word-break:break-word`,
  title: 'margin:0 0 16px;font-size:24px;line-height:1.25;letter-spacing:-0.5px',
  heading: 'margin:20px 0 6px;font-size:17px',
  paragraph: 'margin:0 0 16px',
  list: 'margin:0 0 16px;padding-left:20px',
  code: `margin:0 0 16px;padding:14px;border-radius:${radii.card}px;background:${colors.field};text-align:center;font-size:28px;font-weight:700;letter-spacing:3px`,
  button: `display:block;padding:15px;border-radius:${radii.card}px;background:${colors.timber};color:${colors.card};text-align:center;font-weight:600;text-decoration:none`,
  footer: `padding:16px 8px;font-size:13px;color:${colors.secondaryText}`,
};

function blockAsHtml(block: Block): Markup {
  switch (block.type) {
    case 'heading':
      return html`<h2 style="${styles.heading}">${block.text}</h2>`;
    case 'list':
      return html`<ul style="${styles.list}">
        ${block.items.map((item) => html`<li>${item}</li>`)}
      </ul>`;
    case 'button':
      return html`<p style="${styles.paragraph}">
        <a href="${block.url}" style="${styles.button}">${block.text}</a>
      </p>`;
    default:
      return html`<p style="${styles[block.type]}">${block.text}</p>`;
  }
}

function blockAsText(block: Block): string {
  if (block.type === 'list') return block.items.map((item) => `- ${item}`).join('\n');
  return block.type === 'button' ? `${block.text}\n${block.url}` : block.text;
}

export function letterAsText({ title, blocks, footer }: Letter): string {
  return [title, ...blocks.map(blockAsText), footer].join('\n\n');
}

export function letterAsHtml({ subject, title, blocks, footer }: Letter, language: Language): string {
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta name="viewport" content="width=device-width" />
        <title>${subject}</title>
      </head>
      <body style="${styles.body}">
        <table role="presentation" width="100%" cellspacing="0" style="${styles.frame}">
          <tr>
            <td style="${styles.brand}">
              <img src="cid:${logoContentId}" alt="" width="40" height="40" style="${styles.logo}" /> Tenon
            </td>
          </tr>
          <tr>
            <td style="${styles.card}">
              <h1 style="${styles.title}">${title}</h1>
              ${blocks.map(blockAsHtml)}
            </td>
          </tr>
          <tr>
            <td style="${styles.footer}">${footer}</td>
          </tr>
        </table>
      </body>
    </html>`.markup;
}
