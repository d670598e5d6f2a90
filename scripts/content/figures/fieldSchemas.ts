import { z } from 'zod';
import { COLORS, FILLS } from './style';

/** Returns a schema that accepts the keys of `record`. */
export function createKeySchema<Key extends string>(
  record: Record<Key, unknown>,
): z.ZodEnum<{ [Name in Key]: Name }> {
  return z.enum(Object.keys(record).filter((key): key is Key => key in record));
}

/** A text field. YAML numbers are converted, so that authors need no quotes. */
export const textSchema = z.union([z.string(), z.number()]).transform(String);

export const fillSchema = createKeySchema(FILLS);

export const colorSchema = createKeySchema(COLORS);
