import type { FieldError } from '../load/contentErrors';

/** Returns an error on `field` unless `isValid`. */
export function checkField(
  isValid: boolean,
  field: string,
  message: string,
): FieldError[] {
  return isValid ? [] : [{ field, message }];
}

/** Returns an error on `field` unless `count` is within the inclusive range. */
export function checkCount(
  count: number,
  { min, max }: { min: number; max: number },
  field: string,
  unit: string,
): FieldError[] {
  return checkField(
    count >= min && count <= max,
    field,
    `has ${count} ${unit}, expected ${min} to ${max}`,
  );
}

/** Returns an error on each element of the array `field` that equals an earlier element. */
export function checkDistinct<Value>(
  values: readonly Value[],
  field: string,
  areEqual: (left: Value, right: Value) => boolean = Object.is,
): FieldError[] {
  return values.flatMap((value, index) => {
    const earlierIndex = values
      .slice(0, index)
      .findIndex(other => areEqual(other, value));
    return checkField(
      earlierIndex === -1,
      `${field}[${index}]`,
      `equals ${field}[${earlierIndex}]`,
    );
  });
}
