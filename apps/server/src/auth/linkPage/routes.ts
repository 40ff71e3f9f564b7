import { codePurposes, languageSchema } from '@tenon/domain';
import { z } from 'zod';
import { html } from '../../html/markup';
import { sendPage } from '../../html/page';
import type { Api } from '../../http/api';
import type { Services } from '../../services';
import { anyone } from '../access';
import { words } from './words';

/** The address and the code follow the link's #, so only the browser can pass them on to the app. */
const script = `
const fields = new URLSearchParams(location.hash.slice(1));
if (/^\\w{4}-\\w{4}$/.test(fields.get('code'))) {
  document.getElementById('open').href += '?' + fields;
  document.getElementById('code').textContent = fields.get('code');
  document.getElementById('by-hand').hidden = false;
}`;

const schema = {
  summary: 'The page that a link in an e-mail opens. It opens the app, or says how to get it.',
  params: z.object({ target: z.enum([...codePurposes, 'app']) }),
  querystring: z.object({ language: languageSchema.catch('en') }),
};

export function linkPageRoutes(api: Api, { settings }: Services): void {
  api.get('/open.js', { config: anyone, schema: { hide: true } }, (_request, reply) =>
    reply.type('text/javascript').send(script),
  );

  api.get(
    '/open/:target',
    { config: anyone, schema },
    ({ params: { target }, query: { language } }, reply) => {
      const say = words[language];
      const stores = [
        { url: settings.IOS_APP_URL, label: say.ios },
        { url: settings.ANDROID_APP_URL, label: say.android },
      ].filter(({ url }) => url);
      const content = html`<p>${say.lead}</p>
        <section class="card">
          <h2>${say.installed}</h2>
          <a id="open" class="button" href="tenon://${target}">${say.open}</a>
          <div id="by-hand" hidden>
            <p>${say.byHand}</p>
            <p id="code" class="code"></p>
          </div>
        </section>
        <section class="card">
          <h2>${say.notInstalled}</h2>
          <p>${say.install} ${stores.length === 0 && say.askCenter}</p>
          ${stores.map(({ url, label }) => html`<a class="button quiet" href="${url}">${label}</a>`)}
        </section>
        <script src="../open.js"></script>`;
      return sendPage(reply, { language, title: say.titles[target], content });
    },
  );
}
