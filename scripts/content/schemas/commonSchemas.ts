import { z } from 'zod';

/** YAML reads an unquoted `12` as a number and an unquoted `a: b` as a mapping, so the type error suggests quoting. */
export const textSchema = z
  .string({
    error: ({ input }) =>
      input === undefined
        ? 'is required'
        : `expected a string, received ${JSON.stringify(input)}; quote the value or use a >- block`,
  })
  .trim()
  .min(1, 'is empty');

export const slugSchema = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/);

export const gradeSchema = z.int().min(1).max(8);
