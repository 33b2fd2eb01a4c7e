// Leading apostrophes are part of the pattern, so that escaping is reversible.
const FORMULA_PATTERN = /^'*(?:[\t\r]|\s*[=+\-@])/;

/** Adds the apostrophe that stops a spreadsheet from evaluating `text`. */
export function escapeFormula(text: string): string {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text)
    ? text.slice(1)
    : text;
}
