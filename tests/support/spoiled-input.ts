import fc from "fast-check";
import type { RouteSpec } from "@/shared/contract/route";

type Path = string[];

const isContainer = (value) =>
  typeof value === "object" && value !== null && !(value instanceof Uint8Array);

const pathsIn = (value): Path[] =>
  isContainer(value)
    ? Object.entries(value).flatMap(([key, inner]) => [
        [key],
        ...pathsIn(inner).map((path) => [key, ...path]),
      ])
    : [];

const valueAt = (value, path: Path) =>
  path.reduce((inner, key) => inner[key], value);

function withValue(value, path: Path, replacement) {
  const copy = structuredClone(value);
  valueAt(copy, path.slice(0, -1))[path.at(-1)] = replacement;
  return copy;
}

const kindOf = (value) => (Array.isArray(value) ? "array" : typeof value);

/** One part of `valid` replaced by what no schema here allows: another JSON type, or unstorable or endless text. */
export function damaged(valid: object) {
  return fc.constantFrom(...pathsIn(valid)).chain((path) => {
    const original = valueAt(valid, path);
    const otherType = fc
      .jsonValue({ maxDepth: 2 })
      .filter((value) => value !== null && kindOf(value) !== kindOf(original));
    const badText = fc.constantFrom("a\0b", "\ud800", "x".repeat(5000));
    return fc
      .oneof(otherType, badText)
      .map((value) => withValue(valid, path, value));
  });
}

const EXTREMES = {
  number: fc.oneof(
    fc.constantFrom(
      0,
      -0,
      1,
      -1,
      5e-324,
      1e-200,
      -1e-160,
      90,
      -90,
      180,
      -180,
      200,
      1440,
      1e9,
      2 ** 31,
      2 ** 53 - 1,
      1e308,
    ),
    fc.double({ min: -180, max: 180, noNaN: true }),
  ),
  string: fc.oneof(
    fc.constantFrom(
      " ",
      "%_\\",
      "'; drop table users; --",
      '{"a":"\\u0000"}',
      "__proto__",
      "$1 ${x} $&",
      "\u0001".repeat(60),
      "😀".repeat(64),
      "ﷺ".repeat(60),
      "ZZ",
      "00000000-0000-0000-0000-000000000000",
      "0000-01-01T00:00:00+23:59",
      "9999-12-31T23:59:59.999999999-23:59",
    ),
    fc.string({ unit: "grapheme", minLength: 1 }),
  ),
  boolean: fc.boolean(),
};

const cursorOf = (key) =>
  Buffer.from(JSON.stringify(key)).toString("base64url");
const ID = "00000000-0000-0000-0000-000000000000";
const EXTREME_CURSORS = [2 ** 53 - 1, 1 - 2 ** 53].flatMap((number) =>
  [
    number,
    [number, ID],
    [true, number],
    [number, number],
    { atRisk: true, jobAt: number, id: ID },
    "\0",
    "'",
  ].map(cursorOf),
);

/** `valid` with one or two values pushed to an edge, but of the right type. */
export function extreme(valid) {
  const leaves = pathsIn(valid).filter(
    (path) => !isContainer(valueAt(valid, path)),
  );
  const change = fc
    .constantFrom(...leaves)
    .chain((path) =>
      fc.tuple(fc.constant(path), EXTREMES[typeof valueAt(valid, path)]),
    );
  const cursor = fc.tuple(
    fc.constant(["query", "cursor"]),
    fc.constantFrom(...EXTREME_CURSORS),
  );
  return fc
    .array(valid.query?.limit ? fc.oneof(change, cursor) : change, {
      minLength: 1,
      maxLength: 2,
    })
    .map((changes) =>
      changes.reduce(
        (request, [path, value]) => withValue(request, path, value),
        valid,
      ),
    );
}

const NOT_JSON = fc.oneof(
  fc.constantFrom(
    "null",
    "7",
    '"text"',
    "{",
    "{'a':1}",
    "a=1&b=2",
    "[".repeat(60_000),
    "x".repeat(70_000),
  ),
  fc.json().map((json) => `${json}}`),
  fc.uint8Array().map((bytes) => Buffer.from([0xc0, ...bytes])),
);
const BAD_HEADERS = [
  { "content-encoding": "gzip" },
  { "content-encoding": "rot13" },
  { "content-length": "-1" },
  { "content-length": "many" },
  { "transfer-encoding": "chunked" },
  { cookie: "x".repeat(70_000) },
];
/** No route takes these for any parameter. */
const BAD_IN_URL = fc.oneof(
  fc.constantFrom("\0", "x".repeat(5000)),
  fc.string().map((text) => `${text}\0`),
);

/** Requests that a route must refuse, each broken in one part. */
export function malformedRequests(valid, spec: RouteSpec) {
  const changes = [
    NOT_JSON.map((body) => ({ body })),
    fc
      .constantFrom(...BAD_HEADERS)
      .map((headers) => ({ headers, body: valid.body ?? {} })),
  ];
  if (spec.body)
    changes.push(
      ...Array(4).fill(damaged(valid.body).map((body) => ({ body }))),
    );
  if (spec.access !== "anyone")
    changes.push(
      fc
        .string()
        .map((text) => ({ headers: { authorization: `Bearer ${text}` } })),
    );
  if (spec.headers)
    changes.push(
      fc
        .constantFrom(" ", "k".repeat(201))
        .map((key) => ({ headers: { "idempotency-key": key } })),
    );
  for (const part of ["params", "query"])
    for (const key of Object.keys(spec[part]?.shape ?? {}))
      changes.push(
        BAD_IN_URL.map((text) => ({ [part]: { ...valid[part], [key]: text } })),
      );
  for (const repeated of Object.entries(valid.query ?? {}))
    changes.push(
      fc.constant({ query: [...Object.entries(valid.query), repeated] }),
    );
  return fc.oneof(...changes).map((change) => ({ ...valid, ...change }));
}
