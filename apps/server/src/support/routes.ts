import { idParamsSchema, languages, languageSchema, type Language, type Organization } from '@tenon/domain';
import { z } from 'zod';
import { anyone } from '../auth/access';
import { html, type Markup } from '../html/markup';
import { sendPage } from '../html/page';
import type { Api } from '../http/api';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import { supportWords } from './words';

function supportContent({ name, contactEmail, contactPhone }: Organization, language: Language): Markup {
  const words = supportWords[language];
  const questions = words.questions.map(
    ({ question, answer }) =>
      html`<details>
        <summary>${question}</summary>
        <p>${answer}</p>
      </details>`,
  );
  const translations = languages
    .filter((other) => other !== language)
    .map((other) => html`<a href="?lang=${other}" lang="${other}">${supportWords[other].languageName}</a>`);
  const dialled = contactPhone.replace(/[^\d+]/g, '');
  return html`
    <section class="card">${questions}</section>
    <section class="card">
      <h2>${words.contactTitle}</h2>
      <p>${words.contact(name)} ${!contactEmail && !contactPhone && words.noContact}</p>
      ${contactEmail && html`<a class="button" href="mailto:${contactEmail}">${contactEmail}</a>`}
      ${contactPhone && html`<a class="button quiet" href="tel:${dialled}">${contactPhone}</a>`}
    </section>
    <p>${translations}</p>
  `;
}

export function supportRoutes(api: Api, { db }: Services): void {
  api.get(
    '/support/:id',
    {
      // The page is public and does nothing, so a center may show it inside its own site.
      config: { ...anyone, embeddable: true },
      schema: {
        summary: 'The support page of an organization that has none of its own',
        params: idParamsSchema,
        querystring: z.object({ lang: languageSchema.optional() }),
      },
    },
    async ({ params, query }, reply) => {
      const organization = await db
        .selectFrom('organizations')
        .selectAll()
        .where('id', '=', params.id)
        .executeTakeFirstOrThrow(() => new Refusal('not_found', 'There is no such organization.'));
      const language = query.lang ?? organization.language;
      const { title } = supportWords[language];
      return sendPage(reply, { language, title, content: supportContent(organization, language) });
    },
  );
}
