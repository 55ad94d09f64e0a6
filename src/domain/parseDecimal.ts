const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;

/** Parses a typed number with a decimal point or comma. Other text gives NaN. */
export function parseDecimal(text: string): number {
  const trimmed = text.trim();
  return DECIMAL_PATTERN.test(trimmed)
    ? Number(trimmed.replace(',', '.'))
    : NaN;
}
