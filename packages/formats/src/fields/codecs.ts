import { z } from "zod";
import type { GenerationType, Role } from "../entities";

/** Converts between a file's value and an entity's value. */
export interface Codec<Value> {
  /** Returns undefined when `raw` is unusable. `raw` is never null or undefined. */
  decode(raw: unknown): Value | undefined;
  /** `raw` is the value that the result replaces, if any. */
  encode(value: Value, raw: unknown): unknown;
  /** Replaces a value in the remainder when the entity alone can restore it. */
  blank?: unknown;
}

export function createCodec<Value>(
  schema: z.ZodType<Value>,
  overrides: Partial<Codec<Value>> = {}
): Codec<Value> {
  return { decode: raw => schema.safeParse(raw).data, encode: value => value, ...overrides };
}

export const textSchema = z.union([
  z.string(),
  z.union([z.number(), z.boolean()]).transform(String),
  z.array(z.string()).transform(lines => lines.join("\n"))
]);

export const numberSchema = z.union([
  z.number(),
  z.boolean().transform(Number),
  z.string().trim().min(1).transform(Number).pipe(z.number())
]);

const booleanSchema = z.union([
  z.boolean(),
  z.number().transform(Boolean),
  z.string().trim().pipe(z.stringbool())
]);

function createListSchema(splitText: (text: string) => string[]): z.ZodType<string[]> {
  return z.union([
    z.array(z.string()),
    z
      .array(textSchema.nullable().catch(null))
      .transform(items => items.filter(item => item !== null)),
    textSchema.transform(splitText)
  ]);
}

/** A text that is one `/pattern/flags` key keeps its commas. */
function splitAtCommas(value: string): string[] {
  const items = /^\/[^/]*\/[a-z]*$/.test(value) ? [value] : value.split(",");
  return items.map(item => item.trim()).filter(Boolean);
}

/**
 * Accepts a value that already has the JavaScript `type` without running `schema`. A lorebook has
 * tens of thousands of such values, and each schema call is slow without a JIT.
 */
export function createPrimitiveCodec<Value extends string | boolean>(
  type: "string" | "boolean",
  schema: z.ZodType<Value>,
  overrides: Partial<Codec<Value>> = {}
): Codec<Value> {
  const decode = (raw: unknown): Value | undefined =>
    typeof raw === type ? (raw as Value) : schema.safeParse(raw).data;
  return createCodec(schema, { decode, ...overrides });
}

export function mapCodec<Value>(
  codec: Codec<Value>,
  convert: (value: Value) => Value
): Codec<Value> {
  return {
    ...codec,
    decode(raw) {
      const value = codec.decode(raw);
      return value === undefined ? undefined : convert(value);
    }
  };
}

export const text = createPrimitiveCodec("string", textSchema, { blank: "" });

/** An empty text defers to the field's next location. */
export const nonEmptyText: Codec<string> = {
  ...text,
  decode: raw => text.decode(raw) || undefined
};

export const number = createCodec(numberSchema, {
  decode: raw => (Number.isFinite(raw) ? (raw as number) : numberSchema.safeParse(raw).data)
});
export const integer = mapCodec(number, Math.trunc);
export const count = mapCodec(integer, value => Math.max(0, value));
export const boolean = createPrimitiveCodec("boolean", booleanSchema);

export const invertedBoolean: Codec<boolean> = {
  ...mapCodec(boolean, value => !value),
  encode: value => !value
};

export const textList = createCodec(
  createListSchema(value => (value === "" ? [] : [value])),
  { blank: [] }
);

export const commaList = createCodec(createListSchema(splitAtCommas), { blank: [] });

/** Decodes every spelling in `pairs`, in any letter case, and encodes a value's first spelling. */
export function createEnumCodec<const Value>(
  pairs: readonly (readonly [string | number | boolean, Value])[]
): Codec<Value> {
  const values = new Map(pairs.map(([raw, value]) => [String(raw).toLowerCase(), value]));
  return {
    decode: raw =>
      typeof raw === "object" ? undefined : values.get(String(raw).trim().toLowerCase()),
    encode: value => pairs.find(pair => pair[1] === value)?.[0]
  };
}

/** Pairs each value with its index, for enumerations that files store as numbers. */
export function enumerate<const Value>(values: readonly Value[]): [number, Value][] {
  return [...values.entries()];
}

const ROLES: Role[] = ["system", "user", "assistant"];
const ROLE_NAMES: [string, Role][] = [
  ...ROLES.map((role): [string, Role] => [role, role]),
  ["model", "assistant"]
];

export const numericRole = createEnumCodec([...enumerate(ROLES), ...ROLE_NAMES]);
export const namedRole = createEnumCodec([...ROLE_NAMES, ...enumerate(ROLES)]);

const generationTypeSchema = z.enum([
  "normal",
  "continue",
  "impersonate",
  "swipe",
  "regenerate",
  "quiet"
]);

export const generationTypes = createCodec<GenerationType[]>(
  createListSchema(splitAtCommas).transform(names =>
    names.flatMap(name => generationTypeSchema.safeParse(name).data ?? [])
  )
);
