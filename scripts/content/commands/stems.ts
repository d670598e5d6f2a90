import { parseArgs } from 'node:util';
import { getPlainText } from '../../../src/domain/richText/plainText';
import type { GradeRange } from '../../../src/types/content';
import {
  getBaseName,
  getDirectoryName,
  listYamlFiles,
  PROBLEMS_DIRECTORY,
} from '../load/contentPaths';
import { loadCompetitions } from '../load/loadCompetitions';
import { loadCurriculum } from '../load/loadCurriculum';
import {
  listActiveProblems,
  parseProblemFiles,
} from '../load/loadProblemFiles';
import { runCommand } from '../verify/runCommand';

const USAGE = 'Usage: content:stems -- <concept ids…> [--grades 3-5]';

function parseGradeRange(text: string): GradeRange {
  const match = /^(\d)(?:-(\d))?$/.exec(text);
  if (!match) {
    throw new Error(
      `--grades is "${text}", expected a grade or a range such as 3-5`,
    );
  }
  return { minGrade: Number(match[1]), maxGrade: Number(match[2] ?? match[1]) };
}

/** Returns only the files that can hold `conceptIds` within `grades`, because parsing the whole bank takes seconds. */
function listCandidatePaths(
  conceptIds: readonly string[],
  grades: GradeRange,
): string[] {
  const curriculum = loadCurriculum();
  const skills = conceptIds.map(conceptId => {
    const concept = curriculum.find(({ id }) => id === conceptId);
    if (!concept) {
      throw new Error(`Concept id "${conceptId}" is not in curriculum.yaml`);
    }
    return concept.skill;
  });
  const trackIds = loadCompetitions()
    .tracks.filter(
      track =>
        track.minGrade <= grades.maxGrade && track.maxGrade >= grades.minGrade,
    )
    .map(track => track.id);
  return listYamlFiles(PROBLEMS_DIRECTORY).filter(
    filePath =>
      trackIds.includes(getDirectoryName(filePath)) &&
      skills.some(skill => getBaseName(filePath).startsWith(skill)),
  );
}

runCommand(() => {
  const { values, positionals: conceptIds } = parseArgs({
    options: { grades: { type: 'string', default: '1-8' } },
    allowPositionals: true,
  });
  if (conceptIds.length === 0) {
    throw new Error(USAGE);
  }
  const { files, errors } = parseProblemFiles(
    listCandidatePaths(conceptIds, parseGradeRange(values.grades)),
  );
  const problems = listActiveProblems(files);
  for (const conceptId of conceptIds) {
    const conceptProblems = problems.filter(
      problem => problem.concept === conceptId,
    );
    console.log(`# ${conceptId} (${conceptProblems.length})`);
    for (const { id, difficulty, stem } of conceptProblems) {
      console.log(`${id} d${difficulty} ${getPlainText(stem)}`);
    }
  }
  if (errors.length > 0) {
    console.warn(
      `Schema errors: ${errors.length}. The affected problems are omitted; run content:check.`,
    );
  }
});
