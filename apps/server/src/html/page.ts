import { colors, logoSvg, radii, sizes } from '@tenon/brand';
import type { Language } from '@tenon/domain';
import type { FastifyReply } from 'fastify';
import { fontRules } from './fonts';
import { html, type Markup } from './markup';

const styles: Markup = {
  markup: `<style>
    ${fontRules}
    * { box-sizing: border-box }
    [hidden] { display: none !important }
    body { max-width: 520px; margin: 0 auto; padding: 32px ${sizes.gutter}px; overflow-wrap: anywhere;
      font: 16px/1.5 Inter, system-ui, sans-serif; color: ${colors.text}; background: ${colors.canvas} }
    header { display: flex; align-items: center; gap: 12px; font-size: 20px; font-weight: 700 }
    h1 { margin: 28px 0 8px; font-size: 28px; line-height: 1.2; letter-spacing: -0.6px }
    h2 { margin: 0 0 4px; font-size: 17px }
    p { margin: 8px 0; color: ${colors.secondaryText} }
    a { color: ${colors.accent}; font-weight: 600 }
    :focus-visible { outline: 2px solid ${colors.accentBright}; outline-offset: 2px }
    details { font-size: 15px }
    details + details { border-top: 1px solid ${colors.hairline} }
    details p { margin: 0; padding-bottom: 14px }
    summary { display: flex; align-items: center; gap: 16px; padding: 14px 0; font-weight: 600; cursor: pointer }
    summary::-webkit-details-marker { display: none }
    summary::after { content: ''; margin: 0 4px 0 auto; padding: 3px; rotate: 45deg;
      border: solid ${colors.secondaryText}; border-width: 0 2px 2px 0 }
    [open] summary::after { rotate: 225deg }
    .card { margin: 16px 0; padding: ${sizes.gutter}px; border-radius: ${radii.summary}px; background: ${colors.card} }
    .card:has(details) { padding-block: 4px }
    .button { display: block; margin: 12px 0; padding: 16px; border-radius: ${radii.card}px; text-align: center;
      text-decoration: none; color: ${colors.card}; background: ${colors.timber} }
    .card :last-child { margin-bottom: 0 }
    .button.quiet { color: ${colors.text}; background: ${colors.field} }
    .code { padding: 12px; border-radius: ${radii.card}px; text-align: center; font-size: 26px; font-weight: 700;
      letter-spacing: 3px; user-select: all; color: ${colors.text}; background: ${colors.field} }
  </style>`,
};

const logoUrl = `data:image/svg+xml,${encodeURIComponent(logoSvg)}`;

interface PublicPage {
  language: Language;
  title: string;
  /** It follows the title, and may use the classes `card`, `button` and `button quiet`. */
  content: Markup;
}

/** Answers with a page for people who are not signed in, most of whom are on a phone. */
export function sendPage(reply: FastifyReply, { language, title, content }: PublicPage): FastifyReply {
  const page = html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>${title}</title>
        <link rel="icon" href="${logoUrl}" />
        ${styles}
      </head>
      <body>
        <header><img src="${logoUrl}" alt="" width="44" height="44" />Tenon</header>
        <main>
          <h1>${title}</h1>
          ${content}
        </main>
      </body>
    </html>`;
  return reply.type('text/html; charset=utf-8').send(page.markup);
}
