/**
 * The lossless mapping that every kind shares.
 *
 * Import keeps the source object as a remainder, with the text that the entity holds blanked.
 * Export decodes the remainder again and writes only the fields whose value differs from it. Thus
 * unknown, absent, coerced and clamped values return unchanged, and blanked or edited ones are
 * written from the entity.
 */
import type { Extensions } from "../entities";
import type { Codec } from "./codecs";
import { getPath, isEqual, isObject, setPath, type JsonObject } from "./json";

export interface Location<Value> {
  path: string[];
  codec: Codec<Value>;
  /** Whether export writes the location when the source lacks it. */
  isRequired: boolean;
}

/** A field's locations are in order of precedence. The first is the canonical one. */
export type FieldLocations<Values> = {
  [Key in keyof Values]?: Location<Values[Key]> | Location<Values[Key]>[];
};

interface Field {
  key: string;
  locations: Location<unknown>[];
  hasRequiredLocation: boolean;
  defaultValue: unknown;
}

export interface FieldTable<Values> {
  defaults: Values;
  fields: Field[];
}

export function optional<Value>(path: string, codec: Codec<Value>): Location<Value> {
  return { path: path.split("."), codec, isRequired: false };
}

export function required<Value>(path: string, codec: Codec<Value>): Location<Value> {
  return { ...optional(path, codec), isRequired: true };
}

export function createFieldTable<Values extends object>(
  defaults: Values,
  locations: FieldLocations<NoInfer<Values>>
): FieldTable<Values> {
  const fields = Object.entries(locations).map(([key, value]): Field => {
    const list = [value].flat() as Location<unknown>[];
    return {
      key,
      locations: list,
      hasRequiredLocation: list.some(({ isRequired }) => isRequired),
      defaultValue: (defaults as JsonObject)[key]
    };
  });
  return { defaults, fields };
}

function decodeField({ locations, defaultValue }: Field, source: JsonObject): unknown {
  for (const { path, codec } of locations) {
    const raw = getPath(source, path);
    const value = raw === undefined || raw === null ? undefined : codec.decode(raw);
    if (value !== undefined) return value;
  }
  return defaultValue;
}

/** Blanks a field only if `value` restores every location that the source has. */
function blankField({ locations }: Field, value: unknown, remainder: JsonObject): void {
  const present = locations.filter(({ path }) => getPath(remainder, path) !== undefined);
  const isRestorable = present.every(({ path, codec }) =>
    isEqual(getPath(remainder, path), codec.encode(value, undefined))
  );
  if (!isRestorable) return;
  for (const { path, codec } of present) setPath(remainder, path, codec.blank);
}

export function decodeFields<Values extends object>(
  table: FieldTable<Values>,
  source: JsonObject
): Values {
  const values = { ...table.defaults };
  for (const field of table.fields) (values as JsonObject)[field.key] = decodeField(field, source);
  return values;
}

export function readFields<Values extends object>(
  table: FieldTable<Values>,
  source: JsonObject
): { values: Values; remainder: JsonObject } {
  const values = decodeFields(table, source);
  const remainder = { ...source };
  for (const field of table.fields) {
    const blank = field.locations[0]?.codec.blank;
    const value = (values as JsonObject)[field.key];
    if (blank !== undefined && !isEqual(value, blank)) blankField(field, value, remainder);
  }
  return { values, remainder };
}

function writeField(field: Field, value: unknown, output: JsonObject, isComplete: boolean): void {
  const { locations } = field;
  const isChanged = !isEqual(value, decodeField(field, output));
  if (!isChanged && !isComplete && !field.hasRequiredLocation) return;
  const needsCanonical =
    isComplete || (isChanged && locations.every(({ path }) => getPath(output, path) === undefined));
  for (const location of locations) {
    const raw = getPath(output, location.path);
    const isAdded = location.isRequired || (needsCanonical && location === locations[0]);
    if (raw === undefined ? isAdded : isChanged) {
      setPath(output, location.path, location.codec.encode(value, raw));
    }
  }
}

/**
 * Writes `values` over a copy of `remainder`. With `isComplete`, the default for an entity that was
 * not imported, every field is written to its canonical location.
 */
export function writeFields<Values extends object>(
  table: FieldTable<Values>,
  values: NoInfer<Values>,
  remainder: JsonObject | undefined,
  isComplete = remainder === undefined
): JsonObject {
  const output = { ...remainder };
  for (const field of table.fields) {
    writeField(field, (values as JsonObject)[field.key], output, isComplete);
  }
  return output;
}

/** Returns undefined for an entity that was not imported. */
export function getRemainder(entity: { extensions: Extensions }): JsonObject | undefined {
  const { remainder } = entity.extensions;
  return isObject(remainder) ? remainder : undefined;
}
