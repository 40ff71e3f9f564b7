import { Tinypool } from 'tinypool';
import { afterAll, expect, test, vi } from 'vitest';
import { createOrganization } from '../../../../test/support/center';
import { multipart } from '../../../../test/support/http';
import { startTestServer } from '../../../../test/support/server';

const server = await startTestServer();
afterAll(server.stop);

test('organizations take turns at heavy work, and an abandoned request loses its own', async () => {
  const [busy, other] = [await createOrganization(server), await createOrganization(server)];
  let finish;
  const outcome = new Promise((resolve) => (finish = resolve));
  const run = vi.spyOn(Tinypool.prototype, 'run').mockReturnValue(outcome);
  const { calls } = vi.spyOn(server.services.heavyWork, 'preview').mock;
  const until = (condition) => vi.waitUntil(condition, { timeout: 30_000 });
  const replies = [];
  async function send({ admin }, file, signal) {
    const headers = { authorization: `Bearer ${admin.signedIn.accessToken}` };
    const request = { method: 'POST', body: multipart(file), headers, signal };
    replies.push(
      fetch(`${server.url}/admin/imports/roster/preview`, request).then(
        ({ status }) => status,
        ({ name }) => name,
      ),
    );
    await until(() => calls.length === replies.length);
  }

  const leaving = new AbortController();
  await send(busy, 'first');
  await send(busy, 'abandoned', leaving.signal);
  await send(busy, 'third');
  await send(other, 'other');
  leaving.abort();
  await until(() => calls[1][0].socket.destroyed);
  finish({ json: Buffer.from('{}') });

  expect(await Promise.all(replies)).toEqual([200, 'AbortError', 200, 200]);
  expect(run.mock.calls.map(([{ content }]) => String(content))).toEqual(['first', 'other', 'third']);
});
