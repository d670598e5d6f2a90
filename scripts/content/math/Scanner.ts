/** Consumes a string from left to right, skipping whitespace between tokens. Patterns must start with `^`. */
export class Scanner {
  private remainingSource: string;

  constructor(source: string) {
    this.remainingSource = source.trim();
  }

  hasNext(pattern: RegExp): boolean {
    return pattern.test(this.remainingSource);
  }

  /** Consumes and returns the match of `pattern`, or returns null without advancing. */
  acceptToken(pattern: RegExp): RegExpExecArray | null {
    const match = pattern.exec(this.remainingSource);
    if (match) {
      this.remainingSource = this.remainingSource
        .slice(match[0].length)
        .trimStart();
    }
    return match;
  }

  /** Consumes and returns the match of `pattern`, or throws a SyntaxError. */
  expectToken(pattern: RegExp): RegExpExecArray {
    const match = this.acceptToken(pattern);
    if (!match) {
      throw new SyntaxError(`Expected ${pattern} at "${this.remainingSource}"`);
    }
    return match;
  }
}
