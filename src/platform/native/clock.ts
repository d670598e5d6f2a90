import type { Clock } from '../adapters';

// React Native provides this global, but its type definitions omit it.
declare const performance: { now(): number };

export const clock: Clock = {
  getCurrentDate: () => new Date(),
  getMonotonicMs: () => performance.now(),
};
