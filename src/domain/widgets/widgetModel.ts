import { z } from 'zod';
import type { Equation } from './equation';

/** The rich text fields of every challenge. Each widget's schema adds its goal fields. */
export const challengeTextShape = {
  prompt: z.string().min(1),
  success: z.string().min(1),
};

export interface ChallengeText {
  prompt: string;
  success: string;
}

/** The mathematics of one widget type. `State` is JSON data, and equal states serialize equally. */
export interface WidgetModel<Config, State, Move> {
  createInitialState(config: Config): State;
  /** Lists moves that the view offers in `state`; enough of them to reach every state. */
  listMoves(config: Config, state: State): Move[];
  applyMove(config: Config, state: State, move: Move): State;
  getEquation(config: Config, state: State): Equation;
  isChallengeMet(config: Config, state: State): boolean;
  /** Reports parameters that pass the schema but contradict each other or cannot be drawn. */
  findConfigErrors?(config: Config): string[];
  /** Guides the search in a large state space: states with a lower estimate are expanded first. */
  estimateDistance?(config: Config, state: State): number;
}
