/** Formats a non-negative whole number of minutes as `h:mm`. */
export function formatDuration(minutes: number): string {
  return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
}

/** Formats minutes as hours with two decimals. Sum minutes first: rounded hours do not add up. */
export function formatDecimalHours(minutes: number): string {
  return (minutes / 60).toFixed(2);
}
