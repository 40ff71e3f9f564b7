/** Calls the API as one person. `send` gives any reply, and the rest give the body of a successful one or throw. */
export function httpClient(baseUrl, accessToken) {
  async function send(method, path, payload, headers = {}) {
    const json = payload !== undefined && !(payload instanceof FormData);
    const response = await fetch(new URL(path, baseUrl), {
      method,
      body: json ? JSON.stringify(payload) : payload,
      headers: {
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        ...(json && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    const body = isJson ? await response.json() : Buffer.from(await response.arrayBuffer());
    return { status: response.status, headers: response.headers, body };
  }

  const succeed = (method) => async (path, payload) => {
    const { status, body } = await send(method, path, payload);
    if (status >= 300) throw new Error(`${method} ${path} answered ${status}: ${JSON.stringify(body)}`);
    return body;
  };

  return {
    send,
    get: succeed('GET'),
    post: succeed('POST'),
    put: succeed('PUT'),
    patch: succeed('PATCH'),
    delete: succeed('DELETE'),
  };
}

export function multipart(file, fields = {}, fileName = 'upload') {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append('file', new Blob([file]), fileName);
  return form;
}
