/** Lists the dotted key and text of every message in a translation tree. */
export function flattenMessages(node: object, prefix = ''): [key: string, message: string][] {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}
