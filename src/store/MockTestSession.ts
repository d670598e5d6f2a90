import { shallowEqual } from 'react-redux';
import {
  changeAnswer,
  overwriteAnswer,
  toggleCrossedOutChoice,
  toggleFlag,
} from '../domain/mockTest/answers';
import { addElapsedTime, getTickDelayMs } from '../domain/mockTest/timing';
import type { Clock } from '../platform/adapters';
import type { UnfinishedMockAttempt } from '../types/records';
import { saveMockTestProgress, submitMockTest } from './mockTestThunks';
import type { AppDispatch } from './types';

const SAVE_INTERVAL_SECONDS = 5;
/** A deletion this soon after a key press corrects a typo and is not an answer change. */
const TYPO_CORRECTION_MS = 5000;

/** A test without the fields that a tick changes. */
export type AnswerSheet = Omit<
  UnfinishedMockAttempt,
  'remainingSeconds' | 'questionElapsedMs'
>;

export interface MockTestSnapshot {
  answerSheet: AnswerSheet;
  timerStatus: 'running' | 'paused' | 'expired';
  submitStatus: 'idle' | 'pending' | 'failed' | 'succeeded';
  hasSaveFailed: boolean;
}

/**
 * Runs one unfinished test. Edits and active time go into a draft at once, and
 * every save writes the whole draft, so any later save repairs a failed one.
 * A tick changes `getRemainingSeconds()` but not `getSnapshot()`.
 */
export class MockTestSession {
  private draft: UnfinishedMockAttempt;
  private snapshot: MockTestSnapshot;
  private remainingSecondsAtSave: number;
  /** The monotonic time up to which the draft is timed. Null while the timer is stopped. */
  private timedUntilMs: number | null = null;
  /** Null until a key is pressed on this visit to the question. */
  private lastKeyPressMs: number | null = null;
  private tickTimeout?: ReturnType<typeof setTimeout>;
  private readonly listeners = new Set<() => void>();

  constructor(
    mockAttempt: UnfinishedMockAttempt,
    private readonly clock: Clock,
    private readonly dispatch: AppDispatch,
  ) {
    this.draft = mockAttempt;
    this.remainingSecondsAtSave = mockAttempt.remainingSeconds;
    this.snapshot = {
      answerSheet: mockAttempt,
      timerStatus: 'running',
      submitStatus: 'idle',
      hasSaveFailed: false,
    };
  }

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  getSnapshot = (): MockTestSnapshot => this.snapshot;

  getRemainingSeconds = (): number => this.draft.remainingSeconds;

  startTimer = (): void => {
    if (this.timedUntilMs === null) {
      this.timedUntilMs = this.clock.getMonotonicMs();
      this.updateSnapshot({ timerStatus: 'running' });
      this.handleTick();
    }
  };

  pauseTimer = (): void => {
    if (this.timedUntilMs !== null) {
      this.stopTimer();
      this.updateSnapshot({ timerStatus: 'paused' });
      this.saveDraft();
    }
  };

  openQuestion = (currentQuestionIndex: number): void => {
    this.lastKeyPressMs = null;
    this.editDraft(draft => ({ ...draft, currentQuestionIndex }));
  };

  selectChoice = (letter: string): void =>
    this.editDraft(draft => changeAnswer(draft, letter));

  typeEntry = (entry: string): void => {
    const nowMs = this.clock.getMonotonicMs();
    const { answers, currentQuestionIndex } = this.draft;
    const isAppending = entry.startsWith(answers[currentQuestionIndex] ?? '');
    const isSameAnswer =
      this.lastKeyPressMs !== null &&
      (isAppending || nowMs - this.lastKeyPressMs < TYPO_CORRECTION_MS);
    this.lastKeyPressMs = nowMs;
    this.editDraft(draft =>
      isSameAnswer ? overwriteAnswer(draft, entry) : changeAnswer(draft, entry),
    );
  };

  clearAnswer = (): void => this.editDraft(draft => changeAnswer(draft, ''));

  toggleCrossedOutChoice = (letter: string): void =>
    this.editDraft(draft => toggleCrossedOutChoice(draft, letter));

  toggleFlag = (): void => this.editDraft(toggleFlag);

  saveDraft = async (): Promise<void> => {
    this.remainingSecondsAtSave = this.draft.remainingSeconds;
    const { saved } = await this.dispatch(saveMockTestProgress(this.draft));
    this.updateSnapshot({ hasSaveFailed: !saved });
  };

  /** Calls may overlap, as when Submit races the timeout: the store records the test once. */
  submitTest = async (): Promise<void> => {
    this.recordElapsedTime();
    this.updateSnapshot({ submitStatus: 'pending' });
    const { saved } = await this.dispatch(submitMockTest(this.draft));
    if (saved) {
      this.stopTimer();
    }
    this.updateSnapshot({ submitStatus: saved ? 'succeeded' : 'failed' });
  };

  private editDraft(
    applyEdit: (draft: UnfinishedMockAttempt) => UnfinishedMockAttempt,
  ): void {
    const isTimerStopped = this.timedUntilMs === null;
    if (isTimerStopped || this.snapshot.submitStatus === 'pending') {
      return;
    }
    this.recordElapsedTime();
    this.draft = applyEdit(this.draft);
    this.updateSnapshot({ answerSheet: this.draft, submitStatus: 'idle' });
    this.saveDraft();
  }

  private handleTick(): void {
    this.recordElapsedTime();
    const { remainingSeconds } = this.draft;
    if (remainingSeconds === 0) {
      this.stopTimer();
      this.updateSnapshot({ timerStatus: 'expired' });
      this.saveDraft();
      this.submitTest();
      return;
    }
    const unsavedSeconds = this.remainingSecondsAtSave - remainingSeconds;
    if (unsavedSeconds >= SAVE_INTERVAL_SECONDS) {
      this.saveDraft();
    }
    this.tickTimeout = setTimeout(
      () => this.handleTick(),
      getTickDelayMs(this.draft),
    );
    this.notifyListeners();
  }

  private recordElapsedTime(): void {
    if (this.timedUntilMs !== null) {
      const nowMs = this.clock.getMonotonicMs();
      this.draft = addElapsedTime(this.draft, nowMs - this.timedUntilMs);
      this.timedUntilMs = nowMs;
    }
  }

  private stopTimer(): void {
    this.recordElapsedTime();
    this.timedUntilMs = null;
    clearTimeout(this.tickTimeout);
  }

  private updateSnapshot(patch: Partial<MockTestSnapshot>): void {
    const snapshot = { ...this.snapshot, ...patch };
    if (!shallowEqual(snapshot, this.snapshot)) {
      this.snapshot = snapshot;
      this.notifyListeners();
    }
  }

  private notifyListeners(): void {
    this.listeners.forEach(listener => listener());
  }
}
