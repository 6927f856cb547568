type OptionalText = string | number | false | null | undefined;

/** For example "5:00" or "1:12:00". */
export function formatTimecode(timeSec: number): string {
  const totalSeconds = Math.max(0, Math.floor(timeSec));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0
    ? `${hours}:${minutes.padStart(2, '0')}:${seconds}`
    : `${minutes}:${seconds}`;
}

/** Joins the present parts for display, as in "Movie · 2023". */
export function joinDetails(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the present parts for a screen reader, as in "Movie, 2023". */
export function joinLabels(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join(', ');
}
