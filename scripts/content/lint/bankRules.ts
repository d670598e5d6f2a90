import { CHOICE_LETTERS, SKILLS, type Track } from '../../../src/types/content';
import type { ContentError, FieldError } from '../load/contentErrors';
import { BANK_TARGETS_PATH } from '../load/contentPaths';
import type { Content } from '../load/loadContent';
import { listActiveProblems } from '../load/loadProblemFiles';
import type { BankTargets } from '../schemas/bankTargetsSchema';
import type { ProblemSource } from '../schemas/problemSchema';
import { checkCount, checkField } from './fieldErrors';

interface TrackBank {
  track: Track;
  targets: BankTargets['tracks'][string];
  problems: ProblemSource[];
}

type TrackRule = (bank: TrackBank, content: Content) => FieldError[];

function listProblemsInTracks(
  content: Content,
  tracks: readonly Track[],
): ProblemSource[] {
  return listActiveProblems(
    content.problemFiles.filter(file =>
      tracks.some(track => track.id === file.trackId),
    ),
  );
}

function checkMinimum(
  items: readonly unknown[],
  minimum: number,
  field: string,
  unit: string,
): FieldError[] {
  return checkField(
    items.length >= minimum,
    field,
    `has ${items.length} ${unit}, expected at least ${Math.ceil(minimum)}`,
  );
}

const checkProblemCount: TrackRule = ({ problems, targets }) =>
  checkField(
    problems.length === targets.problemCount,
    'problemCount',
    `has ${problems.length} problems, expected ${targets.problemCount}`,
  );

const checkFigureShare: TrackRule = ({ problems, targets }) =>
  checkMinimum(
    problems.filter(problem => problem.figure || problem.choiceFigures),
    (problems.length * targets.minFigurePercent) / 100,
    'minFigurePercent',
    'problems with a figure or picture choices',
  );

const checkPictureChoiceShare: TrackRule = ({ problems, targets }) =>
  checkMinimum(
    problems.filter(problem => problem.choiceFigures),
    (problems.length * targets.minPictureChoicePercent) / 100,
    'minPictureChoicePercent',
    'problems with picture choices',
  );

const checkDifficultyShares: TrackRule = ({ problems, targets }) => {
  const expectedCount = targets.problemCount / targets.difficulties.length;
  return targets.difficulties.flatMap(difficulty => {
    const count = problems.filter(
      problem => problem.difficulty === difficulty,
    ).length;
    return checkField(
      count === expectedCount,
      'difficulties',
      `has ${count} problems of difficulty ${difficulty}, expected ${expectedCount}`,
    );
  });
};

const checkSkillCoverage: TrackRule = (
  { problems, targets },
  { curriculum },
) => {
  const conceptIds = new Set(problems.map(problem => problem.concept));
  const coveredSkills = curriculum
    .filter(concept => conceptIds.has(concept.id))
    .map(concept => concept.skill);
  return SKILLS.flatMap(skill =>
    checkField(
      coveredSkills.includes(skill) || targets.optionalSkills.includes(skill),
      'skills',
      `has no ${skill} problem`,
    ),
  );
};

const checkKeyLetterShares: TrackRule = ({ problems }, { bankTargets }) => {
  const keys = problems
    .filter(problem => problem.choices)
    .map(problem => problem.answer);
  const range = {
    min: Math.ceil((keys.length * bankTargets.minKeyLetterPercent) / 100),
    max: Math.floor((keys.length * bankTargets.maxKeyLetterPercent) / 100),
  };
  return CHOICE_LETTERS.flatMap(letter =>
    checkCount(
      keys.filter(key => key === letter).length,
      range,
      'keyLetters',
      `problems with answer ${letter}`,
    ),
  );
};

const checkConceptsWithinOneGrade: TrackRule = (
  { track, problems },
  content,
) => {
  const nearbyTracks = content.tracks.filter(
    other =>
      other.minGrade <= track.maxGrade + 1 &&
      other.maxGrade >= track.minGrade - 1,
  );
  const nearbyProblems = listProblemsInTracks(content, nearbyTracks);
  const conceptIds = new Set(problems.map(problem => problem.concept));
  return [...conceptIds].flatMap(conceptId =>
    checkMinimum(
      nearbyProblems.filter(problem => problem.concept === conceptId),
      content.bankTargets.minConceptProblemsWithinOneGrade,
      'minConceptProblemsWithinOneGrade',
      `${conceptId} problems within one grade`,
    ),
  );
};

const TRACK_RULES: readonly TrackRule[] = [
  checkProblemCount,
  checkFigureShare,
  checkPictureChoiceShare,
  checkDifficultyShares,
  checkSkillCoverage,
  checkKeyLetterShares,
  checkConceptsWithinOneGrade,
];

function checkTrack(track: Track, content: Content): FieldError[] {
  const bank: TrackBank = {
    track,
    targets: content.bankTargets.tracks[track.id],
    problems: listProblemsInTracks(content, [track]),
  };
  return TRACK_RULES.flatMap(rule => rule(bank, content));
}

function checkConcept(conceptId: string, content: Content): FieldError[] {
  return [
    ...checkMinimum(
      listProblemsInTracks(content, content.tracks).filter(
        problem => problem.concept === conceptId,
      ),
      content.bankTargets.minProblemsPerConcept,
      'minProblemsPerConcept',
      'problems',
    ),
    ...checkField(
      content.lessonFiles.some(file => file.conceptId === conceptId),
      'lesson',
      'has no lesson file',
    ),
  ];
}

function checkTotals(content: Content): FieldError[] {
  return [
    ...checkMinimum(
      listProblemsInTracks(content, content.tracks).filter(
        problem => problem.solutionFigure,
      ),
      content.bankTargets.minSolutionFigureCount,
      'minSolutionFigureCount',
      'solution figures',
    ),
    ...checkMinimum(
      content.lessonFiles.filter(file => file.lesson.widget),
      content.bankTargets.minWidgetLessonCount,
      'minWidgetLessonCount',
      'lessons with a widget',
    ),
  ];
}

/** Returns the targets of bank-targets.yaml that `content`, the complete bank, does not meet. */
export function findBankErrors(content: Content): ContentError[] {
  return [
    ...content.tracks.flatMap(track =>
      checkTrack(track, content).map(error => ({ id: track.id, ...error })),
    ),
    ...content.curriculum.flatMap(({ id }) =>
      checkConcept(id, content).map(error => ({ id, ...error })),
    ),
    ...checkTotals(content),
  ].map(error => ({ filePath: BANK_TARGETS_PATH, ...error }));
}
