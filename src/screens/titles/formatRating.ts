/** For example "7.0". */
export function formatRating(rating: number): string {
  return rating.toFixed(1);
}
