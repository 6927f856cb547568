import type {ZodType} from 'zod';

/** Returns undefined when `json` is malformed or does not match `schema`. */
export function parseJson<Item>(
  json: string,
  schema: ZodType<Item>,
): Item | undefined {
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}
