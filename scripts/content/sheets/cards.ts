import { randomUUID } from 'node:crypto';
import { composeFigureSvg } from '../../../src/domain/figureSvg';
import { CHOICE_LETTERS } from '../../../src/types/content';
import { getObjectMarkup } from '../figures/objects';
import { renderFigure } from '../figures/renderFigure';
import { escapeText } from '../figures/svg';
import type { LessonFile } from '../load/loadLessonFiles';
import type { ProblemSource } from '../schemas/problemSchema';
import type { ProblemGivens } from '../verify/problemGivens';
import { renderRichText } from './richTextHtml';

const ID_PREFIX_POSITION = / id="|url\(#|href="#/g;

export interface Card {
  /** The problem id or concept id. */
  id: string;
  html: string;
}

type CardProblem = ProblemGivens &
  Partial<Pick<ProblemSource, 'answer' | 'solutionFigure'>>;
type FigureSource = Parameters<typeof renderFigure>[0];

export function hasPicture(problem: CardProblem): boolean {
  return Boolean(
    problem.figure ?? problem.choiceFigures ?? problem.solutionFigure,
  );
}

/** The card shows the key and the solution figure only when `problem` has them. */
export function buildProblemCard(problem: CardProblem): Card {
  const { id, stem, figure, answer, solutionFigure } = problem;
  const sections = [
    renderHeading(answer ? `${id} · key ${answer}` : id),
    renderRichText(stem),
    figure && renderFigureHtml(figure, 'full'),
    renderChoices(problem),
    solutionFigure &&
      renderHeading('solutionFigure') +
        renderFigureHtml(solutionFigure, 'full'),
  ];
  return { id, html: sections.join('') };
}

/** Returns one card for each figure of the lesson, with the text that it illustrates. */
export function buildLessonCards({ conceptId, lesson }: LessonFile): Card[] {
  const [openingParagraph] = lesson.body.split(/^###/m);
  const passages = [
    { field: 'body', text: openingParagraph, figure: lesson.figure },
    {
      field: 'beginnerBody',
      text: lesson.beginnerBody ?? '',
      figure: lesson.beginnerFigure,
    },
    ...lesson.examples.flatMap((example, exampleIndex) => [
      {
        field: `examples[${exampleIndex}]`,
        text: example.stem,
        figure: example.figure,
      },
      ...example.steps.map(({ text, figure }, stepIndex) => ({
        field: `examples[${exampleIndex}].steps[${stepIndex}]`,
        text,
        figure,
      })),
    ]),
  ];
  return passages.flatMap(({ field, text, figure }) => {
    if (!figure) {
      return [];
    }
    const html =
      renderHeading(`${conceptId} · ${field}`) +
      renderRichText(text) +
      renderFigureHtml(figure, 'full');
    return [{ id: conceptId, html }];
  });
}

function renderHeading(text: string): string {
  return `<h2>${escapeText(text)}</h2>`;
}

function renderChoices({ choices = [], choiceFigures }: CardProblem): string {
  const items = choices.map((choice, index) => {
    const content = choiceFigures
      ? renderFigureHtml(choiceFigures[index], 'choice')
      : renderRichText(choice);
    return `<div class="choice"><b>${CHOICE_LETTERS[index]}</b>${content}</div>`;
  });
  return `<div class="choices">${items.join('')}</div>`;
}

/** An invalid figure shows its error, so that the other cards can still be reviewed. */
function renderFigureHtml(
  figure: FigureSource,
  usage: 'full' | 'choice',
): string {
  try {
    const svg = composeFigureSvg(renderFigure(figure, usage), getObjectMarkup);
    // Inline SVG elements share the document's id namespace.
    return `<figure>${svg.replace(ID_PREFIX_POSITION, `$&${randomUUID()}`)}</figure>`;
  } catch (error) {
    return `<p class="error">${escapeText(String(error))}</p>`;
  }
}
