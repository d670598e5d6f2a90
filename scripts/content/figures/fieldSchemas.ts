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

export const pairSchema = z.tuple([z.number(), z.number()]);

export const orientationFields = {
  rotate: z.number().optional(),
  mirror: z.boolean().optional(),
};

/** Parses `value` inside a transform, adding any issues to `context`. */
function parseNested<Output>(
  schema: z.ZodType<Output>,
  value: unknown,
  context: z.RefinementCtx,
): Output {
  const result = schema.safeParse(value);
  if (result.success) {
    return result.data;
  }
  for (const issue of result.error.issues) {
    context.addIssue({ ...issue });
  }
  return z.NEVER;
}

/**
 * Returns a schema that validates with the one alternative that `selectSchema` returns,
 * or fails with the message that it returns. Unlike `z.union`, it reports the invalid field.
 */
export function createSelectedSchema<Output>(
  selectSchema: (value: unknown) => z.ZodType<Output> | string,
): z.ZodType<Output> {
  return z.unknown().transform((value, context) => {
    const schema = selectSchema(value);
    if (typeof schema === 'string') {
      context.addIssue({ code: 'custom', message: schema });
      return z.NEVER;
    }
    return parseNested(schema, value, context);
  });
}

/** Adds the fields of `extraSchema` to every alternative of `unionSchema`. */
export function extendUnionSchema<
  Output extends object,
  Shape extends z.ZodRawShape,
>(
  unionSchema: z.ZodType<Output>,
  extraSchema: z.ZodObject<Shape>,
): z.ZodType<Output & z.infer<z.ZodObject<Shape>>> {
  return z.looseObject({}).transform((value, context) => {
    const unionEntries = Object.entries(value).filter(
      ([key]) => !Object.hasOwn(extraSchema.shape, key),
    );
    return {
      ...parseNested(unionSchema, Object.fromEntries(unionEntries), context),
      ...parseNested(extraSchema, value, context),
    };
  });
}

/** Returns the schema named by the first key of `value` that names one, or an error message. */
export function selectSchemaByKey<Output>(
  schemas: Record<string, z.ZodType<Output>>,
  value: unknown,
): z.ZodType<Output> | string {
  const key = Object.keys(value ?? {}).find(name =>
    Object.hasOwn(schemas, name),
  );
  return key === undefined
    ? `expected an object with one of the keys ${Object.keys(schemas).join(', ')}; received ${JSON.stringify(value)}`
    : schemas[key];
}
