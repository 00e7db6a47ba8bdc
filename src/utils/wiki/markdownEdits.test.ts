import {
  formatAsCode,
  insertLink,
  insertTable,
  insertText,
  type TextEdit,
  toggleLinePrefix,
  toggleMarker,
} from './markdownEdits';

/** In `markedText` and in the result, « and » enclose the selection. */
function applyEdit(edit: TextEdit, markedText: string): string {
  const { text, selection } = edit({
    text: markedText.replace(/[«»]/g, ''),
    selection: { start: markedText.indexOf('«'), end: markedText.indexOf('»') - 1 },
  });
  const { start, end } = selection;
  return `${text.slice(0, start)}«${text.slice(start, end)}»${text.slice(end)}`;
}

const EDITS = {
  bold: (text) => toggleMarker(text, '**'),
  heading: (text) => toggleLinePrefix(text, () => '## '),
  numbering: (text) => toggleLinePrefix(text, (index) => `${index + 1}. `),
  code: formatAsCode,
  link: (text) => insertLink(text, 'Link'),
  table: (text) => insertTable(text, 'A'),
  insertion: (text) => insertText(text, '[Task]'),
} satisfies Record<string, TextEdit>;

it.each<[keyof typeof EDITS, string, string]>([
  ['bold', 'a «word» b', 'a **«word»** b'],
  ['bold', 'a «word »b', 'a **«word»** b'],
  ['bold', 'a **«word»** b', 'a «word» b'],
  ['bold', '«»', '**«»**'],
  ['heading', 'a\nDep«»loy\nb', 'a\n## Deploy«»\nb'],
  ['heading', '## Deploy«»', 'Deploy«»'],
  ['heading', '«»\nb', '## «»\nb'],
  ['numbering', '«- a\n- b»', '1. a\n2. b«»'],
  ['code', 'run «npm»', 'run `«npm»`'],
  ['code', 'a\n«»', 'a\n\n```\n«»\n```\n\n'],
  ['code', '«a\nb»', '```\n«a\nb»\n```\n\n'],
  ['link', 'see «docs»', 'see [docs](«https://»)'],
  ['link', '«»', '[Link](«https://»)'],
  ['table', '«a»', 'a\n\n| «A» | A |\n| --- | --- |\n|  |  |\n\n'],
  ['insertion', 'see«»', 'see [Task]«»'],
  ['insertion', 'see «»', 'see [Task]«»'],
])('applies %s to %j', (editName, markedText, expectedText) => {
  expect(applyEdit(EDITS[editName], markedText)).toBe(expectedText);
});
