/** Maps the list field `fieldName`, prefixing any error with the path of the failing entry. */
export function mapWithErrorPath<Entry, Result>(
  fieldName: string,
  entries: readonly Entry[],
  mapEntry: (entry: Entry, index: number) => Result,
): Result[] {
  return entries.map((entry, index) => {
    try {
      return mapEntry(entry, index);
    } catch (error) {
      const message = error instanceof Error ? error.message : String(error);
      throw new Error(`${fieldName}[${index}]: ${message}`, { cause: error });
    }
  });
}
