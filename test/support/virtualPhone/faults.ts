import { errorStatuses } from '@tenon/domain';
import { AxiosError } from 'axios';

// A fault stands between the app and one operation: `(operation, proceed, phone) => result`.

/** Confines a fault to the operations of one kind, and of one target if a pattern is given. */
export function on(kind, fault, target = /./) {
  return (operation, proceed, phone) =>
    operation.kind === kind && target.test(operation.target || '*')
      ? fault(operation, proceed, phone)
      : proceed();
}

/** Confines a fault to the first operation that reaches it, or the second, and so on. */
export function nth(ordinal, fault) {
  let count = 0;
  return (operation, proceed, phone) => (++count === ordinal ? fault(operation, proceed, phone) : proceed());
}

export const unlessRead = (fault) => (operation, proceed, phone) =>
  operation.kind === 'read' ? proceed() : fault(operation, proceed, phone);

export const killBefore = (_operation, _proceed, phone) => phone.kill();
export const killAfter = (_operation, proceed, phone) => proceed().finally(() => phone.kill());

export function diskError() {
  throw new Error('The disk failed.');
}

/** Nothing more can be stored, though what is there can be removed. */
export const diskFull = ({ method }, proceed) =>
  ['setItem', 'keep'].includes(method) ? diskError() : proceed();

export function noNetwork({ config }) {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
}

export const offline = on('request', noNetwork);

export const replyLost = (operation, proceed) => proceed().finally(() => noNetwork(operation));

export async function sentTwice(_operation, proceed) {
  const [response] = await Promise.all([proceed(), proceed()]);
  return response;
}

/** Something other than the server answers. */
export const answered =
  (status, data) =>
  ({ config }) => {
    const response = { status, data, headers: {}, config };
    if (status < 300) return response;
    throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
  };

export const refused = (error) => answered(errorStatuses[error], { error, message: error });

export const loginPage = answered(200, '<!doctype html><title>Hotel Wi-Fi</title>');

const replyEdited = (edit) => async (_operation, proceed) => {
  const response = await proceed();
  return { ...response, data: edit(response.data) };
};

export const replyCut = replyEdited((text) => text.slice(0, text.length / 2));

export const resultMissing = (index) =>
  replyEdited((text) => {
    const reply = JSON.parse(text);
    reply.results?.splice(index, 1);
    return JSON.stringify(reply);
  });
