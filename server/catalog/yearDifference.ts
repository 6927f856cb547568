/** Festival, cinema and foreign release dates often fall in adjacent years. */
export const MAX_YEAR_DIFFERENCE = 1;

/** Returns Infinity when a year is unknown. */
export function getYearDifference(
  firstYear: number | null,
  secondYear: number | null,
): number {
  return firstYear && secondYear ? Math.abs(firstYear - secondYear) : Infinity;
}
