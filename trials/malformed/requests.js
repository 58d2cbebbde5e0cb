// Turns a route of the OpenAPI document into requests: a plain one, and many that differ from it in one place.
import { docxCv } from '../../services/api/testing/cv-docx.js';
import { upload } from '../../services/api/testing/hiring-steps.js';
import { ODD_TEXTS, oddCursors, oddValues, plainValue, RAW } from './odd-values.js';
import { named } from './targets.js';

const CV = await docxCv(['Mei Tan', 'An analyst with a long and varied working life']);
const DOT_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

export async function routesAt(origin) {
  const { paths } = await (await fetch(`${origin}/api/docs-json`)).json();
  return Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, { parameters, requestBody }]) => {
      const inQuery = parameters.filter((each) => each.in === 'query');
      const query = {
        type: 'object',
        properties: Object.fromEntries(inQuery.map(({ name, schema }) => [name, schema])),
        required: inQuery.filter(({ required }) => required).map(({ name }) => name),
      };
      const body = Object.values(requestBody?.content ?? {})[0]?.schema;
      const { file, ...properties } = body?.properties ?? {};
      return {
        name: `${method.toUpperCase()} ${path}`,
        method: method.toUpperCase(),
        path,
        hasBody: Boolean(body),
        isUpload: Boolean(file),
        // No route has both a body and a query.
        schema: file ? { ...body, properties } : (body ?? query),
      };
    }),
  );
}

export const plainRequest = (route, fields) => ({ input: { ...plainValue(route.schema), ...fields } });

/** Each has the place `at` which it is odd, its `input`, and any odd `parts` of the path or `fileName`. */
export function requestsFor(route, fields, searches) {
  const { input } = plainRequest(route, fields);
  const odd = [...oddValues(route.schema, input)]
    .filter(([at]) => at || (route.hasBody && !route.isUpload))
    .map(([at, value]) => ({ at, input: value }));
  const cursors = route.schema.properties?.cursor ? oddCursors() : [];
  const oddParts = ['%', '%00', '%ED%A0%80', '..%2F', 'constructor', 'x'.repeat(4000)];
  return [
    { at: '', input },
    ...[...route.path.matchAll(/{(\w+)}/g)].flatMap(([, name]) =>
      [...(name === 'id' ? ['@foreign', '@hidden'] : []), ...oddParts].map((part) => ({
        at: `{${name}}`,
        input,
        parts: { [name]: part },
      })),
    ),
    ...odd,
    ...(route.schema.properties?.q ? searches : []).map((q) => ({ at: '.q', input: { ...input, q } })),
    ...cursors.flatMap((cursor) =>
      ['date', 'score'].map((sort) => ({ at: '.cursor', input: { ...input, cursor, sort } })),
    ),
    ...(route.isUpload ? [...ODD_TEXTS, 'é'.repeat(900)] : []).map((fileName) => ({
      at: 'file',
      input,
      fileName,
    })),
  ];
}

async function replaced(text, pattern, valueOf) {
  const values = new Map();
  for (const [match, ...groups] of text.matchAll(pattern)) {
    if (!values.has(match)) values.set(match, await valueOf(...groups));
  }
  return text.replace(pattern, (match) => values.get(match));
}

/** Query strings and forms hold only text: a list is repeated, and an object's keys go in brackets. */
function asPairs(input) {
  return Object.entries(input).flatMap(([name, value]) => {
    if (Array.isArray(value)) return value.map((item) => [name, `${item}`]);
    if (value && typeof value === 'object') return Object.keys(value).map((key) => [`${name}[${key}]`, 'x']);
    return [[name, `${value}`]];
  });
}

/** The arguments of `fetch` for a request, with ids from the `own`, `foreign` and `hidden` sets of records. */
export async function prepare(origin, token, route, { input, parts, fileName = 'cv.docx' }, sets) {
  const idOf = async (whose, name, inPath) => {
    const record = await named(sets[whose], route.name, name, inPath);
    return record?.id ?? record;
  };
  const path = await replaced(route.path, /{(\w+)}/g, (name) => {
    const part = parts?.[name] ?? '@own';
    return part.startsWith('@') ? idOf(part.slice(1), name, true) : part;
  });
  const json = await replaced(JSON.stringify(input), /@(own|foreign|hidden):(\w*)/g, idOf);
  const headers = token ? { authorization: `Bearer ${token}` } : {};
  let [query, body] = [''];
  if (route.isUpload) {
    body = upload(route.path.endsWith('logo') ? DOT_PNG : CV, fileName);
    for (const [name, value] of asPairs(JSON.parse(json))) body.append(name, value);
  } else if (route.hasBody) {
    body = json.replace(/"(@raw:\w+)"/g, (_, name) => RAW[name]);
    headers['content-type'] = 'application/json';
  } else query = `?${new URLSearchParams(asPairs(JSON.parse(json)))}`.slice(0, 12_000);
  return [`${origin}/api/v1${path}${query}`, { method: route.method, headers, body }];
}
