import i18next from 'i18next';
import type { GradeRange } from '../types/content';

const DATE_STYLES = {
  /** Jan 9 */
  short: { month: 'short', day: 'numeric' },
  /** Jan 9, 2027 */
  shortWithYear: { month: 'short', day: 'numeric', year: 'numeric' },
  /** Sat, Jan 9 */
  medium: { weekday: 'short', month: 'short', day: 'numeric' },
  /** Saturday, January 9 */
  long: { weekday: 'long', month: 'long', day: 'numeric' },
  /** S */
  weekdayInitial: { weekday: 'narrow' },
  /** January */
  month: { month: 'long' },
  /** January 2027 */
  monthWithYear: { month: 'long', year: 'numeric' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;
type DateStyle = keyof typeof DATE_STYLES;

// Constructing a format is slow on Hermes. A cached format keeps the time zone
// that it was created in, so all formats use UTC and take calendar dates.
const dateFormats = new Map<DateStyle, Intl.DateTimeFormat>();

/** Formats `localDate` (`YYYY-MM-DD`, or `YYYY-MM` for the month styles) for display. */
export function formatDate(localDate: string, style: DateStyle): string {
  const format =
    dateFormats.get(style) ??
    new Intl.DateTimeFormat('en-US', {
      ...DATE_STYLES[style],
      timeZone: 'UTC',
    });
  dateFormats.set(style, format);
  return format.format(new Date(localDate));
}

/** Formats a ratio in 0..1 as a whole percent, and `null` as a dash. */
export function formatAccuracy(accuracy: number | null): string {
  return accuracy === null
    ? i18next.t('noAccuracy')
    : i18next.t('percent', { percent: Math.round(accuracy * 100) });
}

/** Formats `totalSeconds` as `m:ss`, rounding up so that 0:00 means no time is left. */
export function formatDuration(totalSeconds: number): string {
  const wholeSeconds = Math.ceil(totalSeconds);
  const seconds = String(wholeSeconds % 60).padStart(2, '0');
  return `${Math.floor(wholeSeconds / 60)}:${seconds}`;
}

export function formatGradeRange({ minGrade, maxGrade }: GradeRange): string {
  return minGrade === maxGrade
    ? i18next.t('grade', { grade: minGrade })
    : i18next.t('gradeRange', { minGrade, maxGrade });
}

/** Formats `timeHHmm` as, for example, `4:00 PM`. */
export function formatTimeOfDay(timeHHmm: string): string {
  return new Date(`1970-01-01T${timeHHmm}:00Z`).toLocaleTimeString('en-US', {
    hour: 'numeric',
    minute: '2-digit',
    timeZone: 'UTC',
  });
}
