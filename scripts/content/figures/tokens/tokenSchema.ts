import { z } from 'zod';
import {
  colorSchema,
  createKeySchema,
  fillSchema,
  orientationFields,
  textSchema,
} from '../fieldSchemas';
import { FILLS } from '../style';
import { TOKEN_SHAPES } from './tokenShapes';

/** One illustrated object, simple shape or text. A shape or an object may carry a text. */
export const tokenSchema = z.strictObject({
  object: z.string().optional(),
  shape: createKeySchema(TOKEN_SHAPES).optional(),
  text: textSchema.optional(),
  fill: fillSchema.optional(),
  color: colorSchema.optional(),
  ...orientationFields,
});
export type Token = z.infer<typeof tokenSchema>;

const SHORTHAND = new RegExp(
  `^(?:(\\d+) )?(?:(${Object.keys(FILLS).join('|')}) )?([a-z][a-z\\d-]+)(?: (.+))?$`,
);

/** Expands "[count] [fill] name [text]" into unvalidated fields. Any other `source` is a text. */
export function expandShorthand(
  source: string,
): Record<string, string | number> {
  const match = SHORTHAND.exec(source);
  if (!match) {
    return { text: source };
  }
  const [, count, fill, name, text] = match;
  return {
    [Object.hasOwn(TOKEN_SHAPES, name) ? 'shape' : 'object']: name,
    ...(count && { count: Number(count) }),
    ...(fill && { fill }),
    ...(text && { text }),
  };
}
