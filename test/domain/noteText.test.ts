import fc from 'fast-check';

import { applyNoteDraft, toNoteDraft } from '@/domain/noteDraft';
import { filterNotes } from '@/domain/noteSearch';
import {
  countCharacters,
  getPreviewLine,
  isStorableText,
  joinNoteText,
  splitNoteText,
} from '@/domain/noteText';
import { createNote } from '@/test/support/notes';

const GRAPHEMES = ['a', 'ü', 'e\u0301', '漢', '𠮷', 'بَ', '👍🏽', '🇩🇪', '👨‍👩‍👧‍👦', '❤️', '1️⃣', '🏴󠁧󠁢󠁳󠁣󠁴󠁿'];
const graphemeLists = fc.array(fc.constantFrom(...GRAPHEMES), {
  minLength: 1,
  maxLength: 160,
  size: 'max',
});

describe('countCharacters', () => {
  it('agrees with Intl.Segmenter', () => {
    const segmenter = new Intl.Segmenter();
    fc.assert(
      fc.property(graphemeLists, fc.constantFrom('', ' ', '\n'), (graphemes, separator) => {
        const text = graphemes.join(separator);
        expect(countCharacters(text)).toBe([...segmenter.segment(text)].length);
      }),
    );
  });
});

describe('splitNoteText', () => {
  it('accepts text at the limits', () => {
    const text = { title: '👨‍👩‍👧‍👦'.repeat(80), body: '👨‍👩‍👧‍👦'.repeat(10_000) };
    expect(isStorableText(text)).toBe(true);
    expect(splitNoteText(text)).toEqual(text);
  });

  it('moves the text beyond the limits to overflow', () => {
    const [title, body] = ['t'.repeat(80), 'b'.repeat(10_000)];
    expect(splitNoteText({ title: `${title}X`, body: `${body}YZ` })).toEqual({
      title,
      body,
      overflow: { title: 'X', body: 'YZ' },
    });
  });

  it('splits between characters', () => {
    fc.assert(
      fc.property(graphemeLists, (graphemes) => {
        const { title } = splitNoteText({ title: graphemes.join(''), body: '' });
        expect(title).toBe(graphemes.slice(0, 80).join(''));
      }),
    );
  });

  it('loses no input', () => {
    const texts = fc.string({ unit: 'binary', maxLength: 200, size: 'max' });
    fc.assert(
      fc.property(texts, texts, (title, bodyEnd) => {
        const text = { title: `<${title}>`, body: 'b'.repeat(9_900) + bodyEnd };
        expect(joinNoteText(splitNoteText(text))).toEqual(text);
      }),
    );
  });

  it.each([
    ['\n  \n  Call Mira  \nabout Friday', 'Call Mira'],
    ['First\r\nSecond', 'First'],
    ['x'.repeat(80), 'x'.repeat(80)],
    ['x'.repeat(81), `${'x'.repeat(79)}…`],
  ])('takes a missing title from the body %j', (body, expectedTitle) => {
    expect(splitNoteText({ title: ' ', body })).toEqual({ title: expectedTitle, body });
  });
});

describe('getPreviewLine', () => {
  it.each([
    ['Shopping', '\nMilk\nEggs', 'Milk'],
    ['Milk', 'Milk\n\nEggs', 'Eggs'],
    ['Milk', 'Milk', ''],
    ['Milk', '', ''],
  ])('title %j with body %j gives %j', (title, body, expected) => {
    expect(getPreviewLine({ title, body })).toBe(expected);
  });
});

describe('applyNoteDraft', () => {
  const note = createNote(1);
  const draft = { ...toNoteDraft(note), body: 'Edited' };

  it('keeps createdAt and advances updatedAt', () => {
    const updatedAt = '2027-03-31T07:41:00.000Z';
    expect(applyNoteDraft(draft, note, Date.parse(updatedAt))).toEqual({
      ...note,
      body: 'Edited',
      updatedAt,
    });
  });

  it('keeps updatedAt if the clock was set back', () => {
    expect(applyNoteDraft(draft, note, Date.UTC(2020, 0)).updatedAt).toBe(note.updatedAt);
  });
});

describe('filterNotes', () => {
  it('matches words from the title and the body', () => {
    const notes = [createNote(1, { title: 'Café', body: 'Müller' }), createNote(2)];
    expect(filterNotes(notes, 'muller CAFE')).toEqual([notes[0]]);
    expect(filterNotes(notes, ' ')).toBe(notes);
  });
});
