const FORMATS = {
  email: 'someone@example.com',
  date: '2099-03-01',
  'date-time': '2099-03-01T10:00:00Z',
  uri: 'https://example.com/',
};

/** A value that fits a JSON schema: its required parts, and the others that `wants` picks. `idFor` gets each id's name. */
export function sampleValue(schema, idFor, name = '', wants = holdsId) {
  if (schema.example !== undefined) return schema.example;
  if (schema.enum) return schema.enum[0];
  const choices = schema.anyOf ?? schema.oneOf ?? schema.allOf;
  if (choices) return sampleValue(choices[0], idFor, name, wants);
  if (schema.format === 'uuid') return idFor(name);
  switch (schema.type) {
    case 'object': {
      const wanted = Object.entries(schema.properties ?? {}).filter(
        ([key, part]) => schema.required?.includes(key) || wants(part),
      );
      return Object.fromEntries(wanted.map(([key, part]) => [key, sampleValue(part, idFor, key, wants)]));
    }
    case 'array':
      return [sampleValue(schema.items, idFor, name, wants)];
    case 'string':
      return (
        FORMATS[schema.format] ?? 'Sample text'.padEnd(schema.minLength ?? 0, '.').slice(0, schema.maxLength)
      );
    case 'boolean':
      return true;
    default:
      return Math.max(schema.minimum ?? 1, 1);
  }
}

export const holdsId = (schema) => JSON.stringify(schema ?? {}).includes('"uuid"');
