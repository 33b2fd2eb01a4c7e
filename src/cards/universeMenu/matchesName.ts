function normalizeName(name: string): string {
  return name
    .normalize('NFKC')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/\s+/g, ' ');
}

/** Ignores differences that the keyboard decides, such as curly quotes and composed accents. */
export function matchesName(text: string, name: string): boolean {
  return normalizeName(text) === normalizeName(name);
}
