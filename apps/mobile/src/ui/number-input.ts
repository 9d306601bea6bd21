/** Reads a typed whole number, with or without "1 000" or "1,000" grouping. Anything else is NaN. */
export function readWholeNumber(typed: string): number | undefined {
  const value = typed.trim();
  if (value === '') return undefined;
  return /^(\d+|\d{1,3}([\s,.]\d{3})+)$/.test(value)
    ? Number(value.replace(/\D/g, ''))
    : Number.NaN;
}
