/** Returns a function that calls `create` once for each key and then returns the same value. */
export function cacheByKey<Value>(create: (key: string) => Value): (key: string) => Value {
  const values = new Map<string, Value>();
  return key => {
    const value = values.get(key) ?? create(key);
    values.set(key, value);
    return value;
  };
}
