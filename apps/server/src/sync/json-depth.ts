/** A photo's annotation, the deepest valid value, is at depth 7 of a change. */
const MAX_JSON_DEPTH = 16;

/** `JSON.stringify` recurses, so a deeply nested value would overflow the stack here or on a phone. */
export function isJsonTooDeep(value: unknown, depth = 0): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return depth === MAX_JSON_DEPTH || Object.values(value).some((child) => isJsonTooDeep(child, depth + 1));
}
