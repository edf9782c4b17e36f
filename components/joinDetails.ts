const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
const LEFT_TO_RIGHT_MARK = '\u200e';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/**
 * Joins the non-empty `parts` into a left-to-right line. Without isolation, an Arabic or Hebrew part
 * sets the direction of the line, which displays "12:00 – 18:00" as "18:00 – 12:00".
 */
export function joinDetails(parts: readonly (string | false | undefined)[]): string {
  return parts
    .filter((part): part is string => !!part)
    .map((part) =>
      RIGHT_TO_LEFT_PATTERN.test(part)
        ? LEFT_TO_RIGHT_MARK + FIRST_STRONG_ISOLATE + part + POP_DIRECTIONAL_ISOLATE
        : part,
    )
    .join(' · ');
}
