import { Dimensions } from 'react-native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Countdown } from '../../../src/components/mockTest/Countdown';
import {
  getChoice,
  getCountdownSeconds,
  openSubmitDialog,
  readUnfinishedTest,
  renderRunner,
} from '../../support/mockTestActions';
import { enterAnswer } from '../../support/practiceActions';
import { advanceTime, tapControl } from '../../support/renderApp';

const TRACK_ID = 'amc8-1-5';

describe('answering', () => {
  test('a selection shows before its write finishes', async () => {
    const { storage } = await renderRunner(TRACK_ID);
    jest.spyOn(storage, 'setMany').mockReturnValue(new Promise(() => {}));

    await enterAnswer('B');

    expect(getChoice('B')).toBeChecked();
  });

  test('Previous returns to the earlier answer', async () => {
    await renderRunner(TRACK_ID);
    await enterAnswer('B');
    await tapControl('Next');

    await tapControl('Previous question');

    expect(getChoice('B')).toBeChecked();
  });

  test('Clear removes the answer', async () => {
    await renderRunner(TRACK_ID);
    await enterAnswer('B');

    await tapControl('Clear');

    expect(getChoice('B')).not.toBeChecked();
  });

  test('in cross-out mode a tap crosses a choice out without selecting it', async () => {
    await renderRunner(TRACK_ID);

    await tapControl('Cross out');
    await enterAnswer('D');

    expect(screen.getByLabelText(/^D, .*crossed out$/)).not.toBeChecked();
  });

  test('a weighted question shows its points', async () => {
    await renderRunner('kangaroo-3', { currentQuestionIndex: 10 });

    expect(screen.getByText('4 points')).toBeOnTheScreen();
  });

  test('an entry that is not a number is marked on the question', async () => {
    await renderRunner('moems-e');

    await enterAnswer('3/');

    expect(screen.getByText('Not a number yet')).toBeOnTheScreen();
  });
});

describe('the question grid', () => {
  const initialWindow = Dimensions.get('window');
  afterEach(() => act(() => Dimensions.set({ window: initialWindow })));

  test('shows answered, flagged and empty questions', async () => {
    await renderRunner(TRACK_ID, { answeredCount: 1 });
    await tapControl('Flag', 'switch');

    await tapControl(/^All questions/);

    expect(
      screen.getByLabelText('Question 1, answered, flagged'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Question 2, not answered')).toBeOnTheScreen();
  });

  test.each([
    [1180, 820],
    [820, 1180],
  ])('needs no sheet on a tablet of %i by %i points', async (width, height) => {
    Dimensions.set({ window: { ...initialWindow, width, height } });
    await renderRunner(TRACK_ID);

    await tapControl('Question 9, not answered');

    expect(screen.getByText('Question 9 of 25')).toBeOnTheScreen();
  });
});

describe('submitting', () => {
  test('warns about unanswered questions', async () => {
    await renderRunner(TRACK_ID, { answeredCount: 22 });

    await openSubmitDialog();

    expect(screen.getByText(/^3 questions are unanswered/)).toBeOnTheScreen();
  });

  test('counts an entry that is not a number as unanswered', async () => {
    await renderRunner('moems-e', { answers: ['1', '3/', '2', '3', '4'] });

    await openSubmitDialog();

    expect(screen.getByText(/^1 question is unanswered/)).toBeOnTheScreen();
  });

  test('a double tap on Next stops at the last question', async () => {
    await renderRunner(TRACK_ID, { currentQuestionIndex: 23 });

    fireEvent.press(screen.getByRole('button', { name: 'Next' }));
    await tapControl('Finish');

    expect(screen.getByText('Question 25 of 25')).toBeOnTheScreen();
    expect(screen.queryByText('Submit test')).toBeNull();
  });

  test('a double tap on Finish stops at the question grid', async () => {
    await renderRunner(TRACK_ID, { currentQuestionIndex: 24 });

    fireEvent.press(screen.getByRole('button', { name: 'Finish' }));
    await tapControl('Submit test');

    expect(screen.queryByText('Submit your test?')).toBeNull();
  });
});

describe('the countdown', () => {
  const listProps = element =>
    element.findAll(() => true).map(({ props }) => props);

  test('a tick re-renders nothing outside the countdown', async () => {
    await renderRunner(TRACK_ID);
    const propsBeforeTicks = new Set(listProps(screen.root));

    await advanceTime(6000);

    const countdownProps = new Set(
      listProps(screen.UNSAFE_getByType(Countdown)),
    );
    const otherNewProps = listProps(screen.root).filter(
      props => !propsBeforeTicks.has(props) && !countdownProps.has(props),
    );
    expect(getCountdownSeconds()).toBe(2394);
    expect(otherNewProps.length).toBe(0);
  });

  test('stays hidden across a pause', async () => {
    await renderRunner(TRACK_ID);

    await tapControl(/hide timer$/);
    await tapControl('Pause');
    await tapControl('Resume test');

    expect(screen.getByLabelText('Show timer')).not.toHaveTextContent(/\d/);
  });

  test.each([
    [302, '5 minutes left'],
    [62, '1 minute left'],
  ])(
    'from %i seconds, a hidden countdown still warns "%s"',
    async (remainingSeconds, expectedText) => {
      await renderRunner(TRACK_ID, { remainingSeconds });
      await tapControl(/hide timer$/);

      await advanceTime(1000);

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );
});

describe('pausing', () => {
  test('hides the question', async () => {
    await renderRunner(TRACK_ID);

    await tapControl('Pause');

    expect(
      screen.queryAllByRole('radio', { includeHiddenElements: true }),
    ).toHaveLength(0);
  });

  test('keeps the screen awake only until the pause', async () => {
    const { keepAwake } = await renderRunner(TRACK_ID);
    expect(keepAwake.activate).toHaveBeenCalledTimes(1);
    expect(keepAwake.deactivate).not.toHaveBeenCalled();

    await tapControl('Pause');

    expect(keepAwake.deactivate).toHaveBeenCalledTimes(1);
  });

  test('lets the student discard the test', async () => {
    const { storage } = await renderRunner(TRACK_ID);
    await tapControl('Pause');

    await tapControl('Discard test');
    await tapControl('Discard');

    expect(screen.getByText('Start mission')).toBeOnTheScreen();
    expect(await readUnfinishedTest(storage)).toBeUndefined();
  });
});
