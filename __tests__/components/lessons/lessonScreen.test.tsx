import { fireEvent, screen } from '@testing-library/react-native';
import { getConcept, getConceptSummary } from '../../../src/catalog/concepts';
import { getLessonContent } from '../../../src/domain/lessons';
import {
  openLesson,
  selectCheckpointOption,
  walkExamples,
} from '../../support/lessonActions';
import {
  checkAnswer,
  findProblem,
  getMistakenAnswer,
  renderMission,
} from '../../support/practiceActions';
import {
  advanceTime,
  readStoredRecords,
  renderHome,
  restartApp,
  tapControl,
} from '../../support/renderApp';
import { getByRichText } from '../../support/richTextQueries';

const concept = getConcept('symmetry');
const { examples } = getLessonContent(concept, '6-8');

async function renderLesson(trackId = 'kangaroo-8') {
  const adapters = await renderHome(trackId);
  await openLesson(concept);
  return adapters;
}

test.each([
  ['kangaroo-1', 'Grades 1–2'],
  ['kangaroo-8', 'Grades 6–8'],
])('a student on %s gets the lesson for %s', async (trackId, expectedLabel) => {
  await renderLesson(trackId);

  expect(screen.getByLabelText(expectedLabel)).toBeChecked();
});

test('a first grader can switch to the full explanation', async () => {
  await renderLesson('kangaroo-1');

  await tapControl('Grades 6–8', 'radio');

  expect(
    getByRichText(getLessonContent(concept, '6-8').introduction),
  ).toBeOnTheScreen();
});

test('an incorrect checkpoint option gets its feedback and blocks the next step', async () => {
  const checkpointIndex = examples[0].steps.findIndex(step => step.checkpoint);
  const option = examples[0].steps[checkpointIndex].checkpoint.options.find(
    ({ correct }) => !correct,
  );
  await renderLesson();
  await tapControl('See an example');
  await walkExamples([{ steps: examples[0].steps.slice(0, checkpointIndex) }]);

  selectCheckpointOption(option);

  expect(getByRichText(`**Not quite.** ${option.feedback}`)).toBeOnTheScreen();
  expect(screen.getByLabelText('Pick an answer')).toBeDisabled();
});

describe('walking the examples', () => {
  let adapters;

  beforeEach(async () => {
    adapters = await renderLesson();
    await tapControl('See an example');
  });

  test('stores the completion', async () => {
    await walkExamples(examples);
    await restartApp(adapters);

    expect(screen.getByLabelText('Lessons, 1 finished')).toBeOnTheScreen();
  });

  test('advances one step on a double tap', async () => {
    const { steps } = examples[0];
    const stepIndex = steps.findIndex(step => step.checkpoint);
    await walkExamples([{ steps: steps.slice(0, stepIndex) }]);
    selectCheckpointOption(
      steps[stepIndex].checkpoint.options.find(option => option.correct),
    );

    fireEvent.press(screen.getByLabelText('Next step'));
    await advanceTime(150);
    await walkExamples([{ steps: [steps[stepIndex + 1]] }]);

    expect(screen.getAllByLabelText(/^Step \d+$/)).toHaveLength(stepIndex + 2);
  });

  test('starts from the first step again once the lesson is finished', async () => {
    await walkExamples(examples);

    await tapControl('Example', 'tab');

    expect(screen.getAllByLabelText(/^Step \d+$/)).toHaveLength(1);
  });

  test('records no attempt', async () => {
    await walkExamples(examples);

    expect(await readStoredRecords(adapters.storage, 'attempts')).toEqual([]);
  });

  test('shows the error if the completion cannot be saved', async () => {
    adapters.storage.failWrites = true;

    await walkExamples(examples);

    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  });
});

describe('a lesson opened from a problem', () => {
  const problem = findProblem(
    'amc8-1-5',
    ({ solutionSteps }) => solutionSteps.length === 4,
  );

  beforeEach(async () => {
    await renderMission(problem);
    await checkAnswer(getMistakenAnswer(problem));
    await tapControl('Next step');
    await tapControl('Learn the idea');
  });

  test('leads with how the concept applies to that problem', () => {
    expect(screen.getByText('In your problem')).toBeOnTheScreen();
    expect(getByRichText(problem.conceptApplication)).toBeOnTheScreen();
  });

  test('returns to the problem as it was left', async () => {
    await tapControl('Back');

    expect(screen.getByText('Solution · Step 2 of 4')).toBeOnTheScreen();
  });
});

describe('the Practice tab', () => {
  let storage;

  async function skipProblem() {
    await tapControl('Show solution');
    await tapControl('Show me');
    await tapControl(/^(Next problem|Finish)$/);
  }

  beforeEach(async () => {
    ({ storage } = await renderLesson());
    await tapControl('Practice', 'tab');
  });

  test('serves five different problems, then a summary', async () => {
    await tapControl('Practice 5 problems');
    for (let problemIndex = 0; problemIndex < 5; problemIndex += 1) {
      await skipProblem();
    }

    expect(screen.getByText('Practice complete!')).toBeOnTheScreen();
    expect(await readStoredRecords(storage, 'missedItems')).toHaveLength(5);
  });

  test('shows the new status of a related problem that was attempted from it', async () => {
    await tapControl(
      screen.getAllByLabelText(/Not tried yet/)[0].props.accessibilityLabel,
    );
    await skipProblem();

    expect(screen.getByText(/^Missed on Jan 9/)).toBeOnTheScreen();
  });

  test('opens a prerequisite lesson', async () => {
    const { title } = getConceptSummary(concept.prerequisiteIds[0]);

    await tapControl(title);

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  });
});
