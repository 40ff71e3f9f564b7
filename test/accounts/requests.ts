import { multipart } from '../support/http';

/** Which kind of record a field or a path segment names, where its name does not say. */
const synonyms = {
  from: 'referent',
  to: 'colleague',
  support: 'organization',
  before: 'highlight',
  after: 'highlight',
};

/** Values that the description leaves open, and that a route would otherwise refuse before looking at any id. */
const fixedValues = {
  entity: 'activity',
  payload: { action: 'save', answers: { hardest: 'Shaping' } },
  region: 'FR',
};

function nounOf(name) {
  const noun = name.replace(/Ids?$/, '').replace(/ies$/, 'y').replace(/s$/, '');
  return name === 'recordId' ? 'activity' : (synonyms[noun] ?? noun);
}

const holdsIds = (schema) => JSON.stringify(schema).includes('"uuid"');

/** The least that a JSON schema asks for, and every id that it allows. */
function exampleOf(schema, name, source) {
  const {
    type,
    format,
    properties = {},
    required = [],
    items,
    enum: choices,
    minimum = 0,
  } = (schema.anyOf ?? schema.oneOf)?.[0] ?? schema;
  if (name in fixedValues) return fixedValues[name];
  if (choices) return choices[0];
  if (format === 'uuid') return source.idOf(nounOf(name));
  if (type === 'array') return [exampleOf(items, name, source)];
  if (type !== 'object') {
    const values = {
      date: source.today,
      email: 'walker@example.org',
      integer: Math.max(minimum, 1),
      boolean: false,
    };
    return values[format ?? type] ?? 'hardest';
  }
  const fields = Object.entries(properties).filter(
    ([key, field]) => (required.includes(key) && !('default' in field)) || holdsIds(field),
  );
  return Object.fromEntries(
    fields.map(([key, field]) => [key, exampleOf(field, key === 'id' ? name : key, source)]),
  );
}

/** The description does not cover multipart bodies. */
function uploadFor(path, { idOf, photo, today }) {
  if (path === '/files') return multipart(photo, { id: idOf('file'), activityId: idOf('activity') });
  if (path.startsWith('/admin/imports/roster'))
    return multipart('email,name,role\nlisted@example.org,Sam Roy,apprentice', { cohortId: idOf('cohort') });
  if (path.startsWith('/admin/imports/framework'))
    return multipart('block,skill\nPastry,Line a tin', { frameworkId: idOf('framework') });
  if (!path.startsWith('/admin/imports/calendar')) return undefined;
  const event = `BEGIN:VEVENT\nUID:1\nSUMMARY:Exam\nDTSTART;VALUE=DATE:${today.replaceAll('-', '')}\nEND:VEVENT`;
  return multipart(`BEGIN:VCALENDAR\n${event}\nEND:VCALENDAR`, { cohortId: idOf('cohort') });
}

/** A well-formed request for an operation of the OpenAPI document, as `[method, address, body]`. */
export function requestFor({ method, path, parameters = [], requestBody }, source) {
  const example = (name, noun = name) =>
    exampleOf(parameters.find((each) => each.name === name).schema, noun, source);
  const address = path.replace(
    /([\w-]+)\/\{(\w+)\}/g,
    (_, segment, name) => `${segment}/${example(name, name === 'id' ? segment : name)}`,
  );
  const query = parameters
    .filter((each) => each.in === 'query' && (each.required || holdsIds(each.schema)))
    .map(({ name }) => [name, example(name)]);
  const json = requestBody?.content['application/json']?.schema;
  return [
    method,
    `${address}?${new URLSearchParams(query)}`,
    json ? exampleOf(json, '', source) : method === 'POST' ? uploadFor(path, source) : undefined,
  ];
}
