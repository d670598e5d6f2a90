/** Compares without regard to letter case or surrounding spaces. */
export function matchesConfirmation(
  input: string,
  expectedText: string,
): boolean {
  return input.trim().toLowerCase() === expectedText.toLowerCase();
}
