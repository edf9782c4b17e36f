import type { Note } from './note';

/** The content of the editor's two inputs. */
export type NoteText = Pick<Note, 'title' | 'body'>;

export const MAX_CHARACTER_COUNTS = { title: 80, body: 10_000 } as const;

/** JSON needs up to 6 bytes per code unit, and Android cannot read a stored value over 2 MB. */
const MAX_STORED_CODE_UNIT_COUNT = 300_000;

/**
 * Approximates a grapheme cluster, because Hermes has no `Intl.Segmenter`: a flag, or a code point
 * with its combining marks, skin tone, tag characters and joined emoji.
 */
const CHARACTER_PATTERN =
  /[\u{1f1e6}-\u{1f1ff}]{2}|[^](?:\p{M}|[\u{1f3fb}-\u{1f3ff}]|[\u{e0020}-\u{e007f}]|\u200d\S){0,30}/gu;

export function countCharacters(text: string): number {
  return text.match(CHARACTER_PATTERN)?.length ?? 0;
}

/** The first `characterCount` characters of `text`. */
function takeCharacters(text: string, characterCount: number): string {
  if (text.length <= characterCount) return text;
  const pattern = new RegExp(CHARACTER_PATTERN);
  for (let index = 0; index < characterCount; index += 1) {
    if (!pattern.test(text)) return text;
  }
  return text.slice(0, pattern.lastIndex);
}

/** The first line that is not blank, shortened with an ellipsis to the limit of a title. */
export function getFirstLine(text: string): string {
  const line = /\S.*/.exec(text)?.[0].trimEnd() ?? '';
  if (takeCharacters(line, MAX_CHARACTER_COUNTS.title) === line) return line;
  return `${takeCharacters(line, MAX_CHARACTER_COUNTS.title - 1).trimEnd()}…`;
}

/** The first line of the body, or the second if the first is the title. */
export function getPreviewLine({ title, body }: NoteText): string {
  const firstLine = getFirstLine(body);
  return firstLine === title ? getFirstLine(body.replace(/\S.*/, '')) : firstLine;
}

export function isBlankText({ title, body }: NoteText): boolean {
  return !/\S/.test(title) && !/\S/.test(body);
}

export function isStorableText({ title, body }: NoteText): boolean {
  return title.length + body.length <= MAX_STORED_CODE_UNIT_COUNT;
}

/** Splits `text` at the limits. A blank title becomes the first line of the body. */
export function splitNoteText(text: NoteText): Pick<Note, 'title' | 'body' | 'overflow'> {
  const fullTitle = text.title.trim() || getFirstLine(text.body);
  const title = takeCharacters(fullTitle, MAX_CHARACTER_COUNTS.title);
  const body = takeCharacters(text.body, MAX_CHARACTER_COUNTS.body);
  const overflow = { title: fullTitle.slice(title.length), body: text.body.slice(body.length) };
  return overflow.title || overflow.body ? { title, body, overflow } : { title, body };
}

export function joinNoteText({
  title,
  body,
  overflow,
}: Pick<Note, 'title' | 'body' | 'overflow'>): NoteText {
  return { title: title + (overflow?.title ?? ''), body: body + (overflow?.body ?? '') };
}
