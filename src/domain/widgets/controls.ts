import type { Equation } from './equation';
import { type Range, roundFloat, snapToRange } from './range';
import type { ChallengeText, WidgetModel } from './widgetModel';

/** A control is a named number that the child sets with a stepper or a drag handle. */
export type ControlValues<Name extends string> = Record<Name, number>;

export interface ControlMove<Name extends string> {
  name: Name;
  value: number;
}

type Measure = number | string | boolean | null;

/** The current value of each goal field of a challenge; null where it has none. */
export type Measures<Challenge> = Record<
  Exclude<keyof Challenge, keyof ChallengeText>,
  Measure
>;

interface ControlDefinition<
  Config extends { challenge: ChallengeText },
  Name extends string,
> {
  /** A range may depend on controls that precede it in the initial state. */
  getRanges(config: Config, state: ControlValues<Name>): Record<Name, Range>;
  createInitialState(config: Config): ControlValues<Name>;
  getMeasures(
    config: Config,
    state: ControlValues<Name>,
  ): Measures<Config['challenge']>;
  getEquation(config: Config, state: ControlValues<Name>): Equation;
  /** Lists the controls that the child can change. Defaults to all. */
  listAdjustable?(config: Config): Name[];
  findConfigErrors?(config: Config): string[];
}

export interface ControlModel<Config, Name extends string> extends WidgetModel<
  Config,
  ControlValues<Name>,
  ControlMove<Name>
> {
  getRanges(config: Config, state: ControlValues<Name>): Record<Name, Range>;
  listAdjustable(config: Config): Name[];
}

/** Returns true if every goal field that `challenge` sets equals the measure of the same name. */
export function matchesGoals(
  challenge: ChallengeText,
  measures: Record<string, Measure>,
): boolean {
  return Object.entries(challenge).every(([name, goal]: [string, unknown]) => {
    if (!(name in measures) || goal === undefined) {
      return true;
    }
    const measure = measures[name];
    return typeof goal === 'number' && typeof measure === 'number'
      ? roundFloat(goal - measure) === 0
      : goal === measure;
  });
}

function listNames<Name extends string>(state: ControlValues<Name>): Name[] {
  const names: Name[] = [];
  for (const name in state) {
    names.push(name);
  }
  return names;
}

/** Builds the model of a widget whose state is a few named numbers, each within a range. */
export function createControlModel<
  Config extends { challenge: ChallengeText },
  Name extends string,
>(definition: ControlDefinition<Config, Name>): ControlModel<Config, Name> {
  const { createInitialState, getEquation, getMeasures, getRanges } =
    definition;
  const listAdjustable = (config: Config): Name[] =>
    definition.listAdjustable?.(config) ??
    listNames(createInitialState(config));
  return {
    createInitialState,
    getEquation,
    getRanges,
    listAdjustable,
    listMoves(config, state) {
      const ranges = getRanges(config, state);
      return listAdjustable(config).flatMap(name => {
        const { min, max, step } = ranges[name];
        return [state[name] - step, state[name] + step]
          .map(roundFloat)
          .filter(value => value >= min && value <= max)
          .map(value => ({ name, value }));
      });
    },
    applyMove(config, state, move) {
      const nextState: ControlValues<Name> = {
        ...state,
        [move.name]: move.value,
      };
      for (const name of listNames(nextState)) {
        nextState[name] = snapToRange(
          nextState[name],
          getRanges(config, nextState)[name],
        );
      }
      return nextState;
    },
    isChallengeMet: (config, state) =>
      matchesGoals(config.challenge, getMeasures(config, state)),
    findConfigErrors(config) {
      const errors = definition.findConfigErrors?.(config) ?? [];
      if (errors.length > 0) {
        return errors;
      }
      const state = createInitialState(config);
      const ranges = getRanges(config, state);
      return listNames(state)
        .filter(name => snapToRange(state[name], ranges[name]) !== state[name])
        .map(name => {
          const { min, max, step } = ranges[name];
          return `initial ${name} ${state[name]} is not in ${min}..${max} with step ${step}`;
        });
    },
  };
}
