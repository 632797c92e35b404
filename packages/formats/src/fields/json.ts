export type JsonObject = Record<string, unknown>;

export function isObject(value: unknown): value is JsonObject {
  return typeof value === "object" && value !== null && !Array.isArray(value);
}

export function toObject(value: unknown): JsonObject {
  return isObject(value) ? value : {};
}

export function toArray(value: unknown): unknown[] {
  return Array.isArray(value) ? value : [];
}

export function isEqual(left: unknown, right: unknown): boolean {
  if (left === right) return true;
  if (typeof left !== "object") return false;
  if (Array.isArray(left) && Array.isArray(right)) {
    return left.length === right.length && left.every((item, index) => isEqual(item, right[index]));
  }
  if (!isObject(left) || !isObject(right)) return false;
  const keys = Object.keys(left);
  return (
    keys.length === Object.keys(right).length && keys.every(key => isEqual(left[key], right[key]))
  );
}

export function omitKeys(source: JsonObject, keys: readonly string[]): JsonObject {
  return Object.fromEntries(Object.entries(source).filter(([key]) => !keys.includes(key)));
}

export function getPath(source: JsonObject, path: readonly string[]): unknown {
  let value = source[path[0] as string];
  for (let index = 1; index < path.length; index++) {
    if (!isObject(value)) return undefined;
    value = value[path[index] as string];
  }
  return value;
}

/** Mutates `target` only: nested objects on `path` are replaced by copies. */
export function setPath(target: JsonObject, path: readonly string[], value: unknown): void {
  const lastIndex = path.length - 1;
  let parent = target;
  for (let index = 0; index < lastIndex; index++) {
    const key = path[index] as string;
    parent = parent[key] = { ...toObject(parent[key]) };
  }
  parent[path[lastIndex] as string] = value;
}

export function formatJsonFile(value: unknown): string {
  return JSON.stringify(value, null, 4);
}
