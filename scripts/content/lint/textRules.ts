import { listFormulas } from '../../../src/domain/richText/formulas';
import {
  findRichTextErrors,
  listRenderedCharacters,
} from '../../../src/domain/richText/validation';
import type { FieldError } from '../load/contentErrors';
import { findFalseRelations } from '../math/relations';
import type { TextField } from './fields';
import { hasBundledGlyph } from './fontCoverage';

type TextRule = (text: TextField) => string[];

const DRAFTING_PATTERNS = [
  // Only the interjection: "waits for the bus" and "has to wait." are story text.
  /(?<=^|[.?!:…—]\s*|\b(?:but|no|oh),? )wait\s*[,.!:…—–]/i,
  /\b(?:hmm+|oops|whoops|scratch that|on second thought)\b/i,
  /\blet me (?:check|think|try|see|fix|verify)\b/i,
  /\blet(?: me|['’]s) re-?(?:check|count|compute|calculate|consider|do|think)\b/i,
  /\b(?:Actually,|TODO\b|FIXME\b)/,
];

/** A stem may contrast a clock's reading with what time it actually is. */
const EXPLANATION_DRAFTING_PATTERNS = [...DRAFTING_PATTERNS, /\bactually\b/i];

const checkRichText: TextRule = ({ source }) => findRichTextErrors(source);

const checkGlyphs: TextRule = ({ source }) =>
  listRenderedCharacters(source)
    .filter(character => !hasBundledGlyph(character))
    .map(
      character =>
        `no bundled font has a glyph for ${JSON.stringify(character)}`,
    );

/** In double-quoted YAML, `\times` parses as a tab followed by `imes`, which is valid LaTeX. */
const checkControlCharacters: TextRule = ({ source }) =>
  /(?!\n)\p{Control}/u.test(source)
    ? [
        'contains a control character; put LaTeX in single quotes or a >- block, not in double quotes',
      ]
    : [];

const checkEquations: TextRule = ({ source, kind }) => {
  if (kind === 'question') {
    return [];
  }
  return listFormulas(source)
    .flatMap(formula => findFalseRelations(formula.latex))
    .map(relation => `${relation} is false`);
};

const checkDrafting: TextRule = ({ source, kind }) => {
  const patterns =
    kind === 'question' ? DRAFTING_PATTERNS : EXPLANATION_DRAFTING_PATTERNS;
  const match = patterns.map(pattern => pattern.exec(source)).find(Boolean);
  return match ? [`contains the drafting phrase "${match[0]}"`] : [];
};

const TEXT_RULES: readonly TextRule[] = [
  checkRichText,
  checkGlyphs,
  checkControlCharacters,
  checkEquations,
  checkDrafting,
];

export function checkText(text: TextField): FieldError[] {
  return TEXT_RULES.flatMap(rule => rule(text)).map(message => ({
    field: text.field,
    message,
  }));
}
