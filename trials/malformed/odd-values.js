// Wrong and awkward values for a JSON schema. "@own:NAME", "@foreign:NAME" and "@hidden:NAME" stand for ids.
import { sampleValue } from '../../services/api/testing/sample-value.js';

/** JSON that JSON.stringify cannot write. */
export const RAW = {
  '@raw:deep': '['.repeat(50_000) + ']'.repeat(50_000),
  '@raw:deeper': '{"a":'.repeat(50_000) + '1' + '}'.repeat(50_000),
  '@raw:infinite': '1e999',
  '@raw:proto': '{"__proto__":{"role":"admin"},"constructor":{"prototype":1},"toString":1}',
};

const WRONG_TYPES = [null, true, 7, 'text', '', [], [null], {}, { not: null }, ...Object.keys(RAW)];

export const ODD_TEXTS = [
  ' ',
  'a\0b',
  'a\ud800b',
  '\udc00',
  '\u200b',
  '\u0301',
  '\u202e\u0007\u001b\uffff',
  'a\r\nBcc: b',
  `%_\\'"; -- $1 $& (:*|!`,
  '{{ x }} {% y',
  '<p>&#0;&#xD800;</p><h1><li></p><a href="x',
  'constructor',
  '__proto__',
  'İßﬃ\ufdfa 👩‍👩‍👧 ليلى 王',
];

const DAYS = ['0000-01-01', '1900-01-01', '2027-02-30', '2199-12-31', '9999-12-31', '+275760-09-13', 'NaN'];
const TIMES = ['T00:00:00+23:59', 'T23:59:59.999999999-23:59', 'T24:00:00Z', 'T23:59:60Z'];
const NUMBERS = [0, -1, 0.5, 0.001, 1e-300, 2 ** 15, 2 ** 31, -(2 ** 31) - 1, 2 ** 53 - 1, 1e21, 1e308];

/** Text that no compression shortens. */
const VARIED = Array.from({ length: 100_000 }, (_, at) =>
  String.fromCharCode(0x4e00 + ((at * 7919) % 20_000)),
).join('');

export const plainValue = (schema, name) =>
  sampleValue(
    schema,
    (key) => `@own:${key}`,
    name,
    () => false,
  );

/** Texts at and past the longest allowed, some of which grow when they are encoded or normalised. */
function longTexts({ maxLength = 50_000 }) {
  const filled = (part) => part.repeat(Math.ceil(maxLength / part.length)).slice(0, maxLength);
  return [
    ...['x', 'x ', '\ufdfa', '<b>', '<ul><li>', '"'].map(filled),
    VARIED.slice(0, maxLength),
    `x${filled('😀')}`.slice(0, maxLength - 1 + (maxLength % 2)),
    `${filled('x')}x`,
  ];
}

function oddTexts(schema, plain, name) {
  switch (schema.format) {
    case 'uuid':
      return [
        ...['own', 'foreign', 'hidden'].map((whose) => `@${whose}:${name}`),
        '@own:stageId',
        '00000000-0000-0000-0000-000000000000',
        'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF',
        'a\0b',
      ];
    case 'date':
      return DAYS;
    case 'date-time':
      return DAYS.flatMap((day) => TIMES.map((time) => day + time));
    case 'email':
      return ['a\0@b.c', '\ud800@b.c', "'`|{}@b", '.@b', `${'x'.repeat(240)}@example.com`, 'a@b.c, d@e.f'];
    // Only the path varies, so that the address stays that of the trial's own server.
    case 'uri':
      return ODD_TEXTS.map((text) => `${plain}/${text}`);
    default:
      return [...ODD_TEXTS, ...longTexts(schema)];
  }
}

function* oddObjects(schema, plain) {
  for (const [key, part] of Object.entries(schema.properties ?? {})) {
    if (key in plain) yield [`.${key}`, { ...plain, [key]: undefined }];
    for (const [at, value] of oddValues(part, plain[key], key))
      yield [`.${key}${at}`, { ...plain, [key]: value }];
  }
  if (typeof schema.additionalProperties !== 'object') return;
  const entry = plainValue(schema.additionalProperties);
  for (const key of ODD_TEXTS) yield ['.*', { ...plain, [key]: entry }];
  const key = Object.keys(plain)[0] ?? 'key';
  for (const [at, value] of oddValues(schema.additionalProperties)) yield [`.${key}${at}`, { [key]: value }];
}

/** Pairs of the place that was changed and the whole value, which differs from `plain` in that place only. */
export function* oddValues(schema, given, name = '') {
  const plain = given ?? plainValue(schema, name);
  const choices = schema.anyOf ?? schema.oneOf ?? schema.allOf;
  if (choices) {
    for (const choice of choices) yield* oddValues(choice, undefined, name);
    return;
  }
  const here = (values) => values.map((value) => ['', value]);
  yield* here([plain, ...WRONG_TYPES]);
  if (schema.enum) yield* here([...schema.enum, 'constructor']);
  else if (schema.type === 'string') yield* here(oddTexts(schema, plain, name));
  else if (schema.type === 'boolean') yield* here([false]);
  else if (schema.type === 'object') yield* oddObjects(schema, plain);
  else if (schema.type === 'array') {
    const most = schema.maxItems ?? 2000;
    yield* here([2, most, most + 1].map((length) => Array(length).fill(plain[0])));
    for (const [at, item] of oddValues(schema.items, plain[0], name))
      yield [`[]${at}`, [item, ...plain.slice(1)]];
  } else {
    const edges = [schema.minimum, schema.maximum].filter((edge) => edge !== undefined);
    yield* here([...NUMBERS, ...edges.flatMap((edge) => [edge - 1, edge, edge + 1])]);
  }
}

/** Cursors of each shape that a list uses, with keys that pass for well-formed. */
export function oddCursors() {
  const id = 'ffffffff-ffff-ffff-ffff-ffffffffffff';
  const days = ['0000-01-01', '9999-12-31'];
  const keys = [...days, ...days.map((day) => `${day}T00:00:00.000000001Z`), 2 ** 31, -1, 0.5, 'a\0'];
  return [id, null, ...keys.flatMap((key) => [key, [key, id], [key, id, id], { key, id }])].map((key) =>
    Buffer.from(JSON.stringify(key)).toString('base64url'),
  );
}
