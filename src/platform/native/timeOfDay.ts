/** Returns the local time `timeHHmm` on the local date of `date`. */
export function getDateAtTime(date: Date, timeHHmm: string): Date {
  const [hours, minutes] = timeHHmm.split(':').map(Number);
  return new Date(
    date.getFullYear(),
    date.getMonth(),
    date.getDate(),
    hours,
    minutes,
  );
}

/** Returns the first occurrence of the local time `timeHHmm` that is later than `now`. */
export function getNextOccurrence(now: Date, timeHHmm: string): Date {
  const todayOccurrence = getDateAtTime(now, timeHHmm);
  if (todayOccurrence > now) {
    return todayOccurrence;
  }
  const tomorrow = new Date(
    now.getFullYear(),
    now.getMonth(),
    now.getDate() + 1,
  );
  return getDateAtTime(tomorrow, timeHHmm);
}

export function formatTimeHHmm(date: Date): string {
  const hours = String(date.getHours()).padStart(2, '0');
  const minutes = String(date.getMinutes()).padStart(2, '0');
  return `${hours}:${minutes}`;
}
