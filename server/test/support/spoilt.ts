import fc from 'fast-check';
import { z } from 'zod';
import { ODD_VALUES, oddValues } from '../../../core/test/odd-values';

/** Each field of a schema with its path, nested ones too. */
function fieldsOf(schema, path) {
  const shape = schema instanceof z.ZodDiscriminatedUnion ? schema.options.at(-1).shape : schema.shape;
  return [
    [path, schema],
    ...Object.entries(shape ?? {}).flatMap(([name, field]) => fieldsOf(field, [...path, name])),
  ];
}

/** Mostly values that the field itself takes, since only those reach the code behind it. */
function valuesFor(field) {
  const choices = z.toJSONSchema(field, { io: 'input', unrepresentable: 'any' }).enum ?? [];
  const taken = [...ODD_VALUES, ...choices].filter((value) => field.safeParse(value).success);
  return taken.length > 0
    ? fc.oneof({ arbitrary: fc.constantFrom(...taken), weight: 3 }, oddValues)
    : oddValues;
}

/** One or two changes to a request to this route. They also add fields that it does not know. */
export function changesTo(route) {
  const fields = ['params', 'query', 'body'].flatMap((part) =>
    route[part] ? fieldsOf(route[part], [part]).slice(1) : [],
  );
  const strays = [['body'], ['body', 'id'], ['body', 'status'], ['query', 'id'], ['key']];
  const change = fc.oneof(
    fc.tuple(fc.constantFrom(...strays), oddValues),
    ...fields.map(([path, field]) => ({
      arbitrary: fc.tuple(fc.constant(path), valuesFor(field)),
      weight: path[0] === 'params' ? 1 : 3,
    })),
  );
  return { changes: fc.array(change, { minLength: 1, maxLength: 2 }), fieldCount: fields.length };
}

/** A request made of those `values` that the route's schemas name, with the changes made. */
export function spoil(route, values, changes) {
  const request = { params: {}, query: {}, body: {} };
  for (const part of Object.keys(request).filter((each) => route[each])) {
    for (const [[name]] of fieldsOf(route[part], []).slice(1))
      request[part][name] = structuredClone(values[name]);
  }
  for (const [path, value] of changes) {
    const holder = path.slice(0, -1).reduce((inner, name) => inner?.[name], request);
    if (holder instanceof Object) holder[path.at(-1)] = structuredClone(value);
  }

  const spell = (value) =>
    encodeURIComponent((typeof value === 'string' ? value : `${JSON.stringify(value)}`).toWellFormed());
  const given = Object.entries(request.query).filter(([, value]) => value !== undefined);
  const query = given.flatMap(([name, value]) => [value].flat().map((each) => `${name}=${spell(each)}`));
  return {
    url: `${route.path.replace(/:(\w+)|\*/g, (star, name) => spell(request.params[name ?? star]))}?${query.join('&')}`,
    body: route.method === 'GET' ? undefined : JSON.stringify(request.body),
    key: 'key' in request ? spell(request.key) : crypto.randomUUID(),
  };
}
