/** Joins the non-empty parts of a row's second line. */
export function joinDetails(parts: readonly (string | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
