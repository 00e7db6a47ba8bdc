/** The edits behind the editor's toolbar. */

export interface TextSelection {
  start: number;
  end: number;
}

export interface EditorText {
  text: string;
  selection: TextSelection;
}

export type TextEdit = (editorText: EditorText) => EditorText;

const LINE_PREFIX_PATTERN = /^(#{1,6}|[-*>]|\d+\.) /;

/** Replaces the selection with three parts and selects the middle one. */
function replaceSelection(
  { text, selection }: EditorText,
  before: string,
  selected = '',
  after = '',
): EditorText {
  const start = selection.start + before.length;
  return {
    text: text.slice(0, selection.start) + before + selected + after + text.slice(selection.end),
    selection: { start, end: start + selected.length },
  };
}

function getSelectedText({ text, selection }: EditorText): string {
  return text.slice(selection.start, selection.end);
}

/** Leaves spaces at either end outside the selection: `** bold **` is not emphasis. */
function trimSelection(editorText: EditorText): EditorText {
  const selectedText = getSelectedText(editorText);
  const start = editorText.selection.end - selectedText.trimStart().length;
  return { ...editorText, selection: { start, end: start + selectedText.trim().length } };
}

export function insertText(editorText: EditorText, insertedText: string): EditorText {
  const needsSpace = /[^\s(]/.test(editorText.text.charAt(editorText.selection.start - 1));
  return replaceSelection(editorText, needsSpace ? ` ${insertedText}` : insertedText);
}

/** Wraps the selection in `marker`, or unwraps it if it already is. */
export function toggleMarker(editorText: EditorText, marker: string): EditorText {
  const trimmed = trimSelection(editorText);
  const { text, selection } = trimmed;
  const selectedText = getSelectedText(trimmed);
  if (text.endsWith(marker, selection.start) && text.startsWith(marker, selection.end)) {
    const outer = { start: selection.start - marker.length, end: selection.end + marker.length };
    return replaceSelection({ text, selection: outer }, '', selectedText);
  }
  return replaceSelection(trimmed, marker, selectedText, marker);
}

/** Gives each selected line a prefix in place of its current one, or removes it from all. */
export function toggleLinePrefix(
  { text, selection }: EditorText,
  getPrefix: (lineIndex: number) => string,
): EditorText {
  const start = text.slice(0, selection.start).lastIndexOf('\n') + 1;
  const lineEnd = text.indexOf('\n', selection.end);
  const end = lineEnd === -1 ? text.length : lineEnd;
  const lines = text.slice(start, end).split('\n');
  const hasPrefix = lines.every((line, index) => line.startsWith(getPrefix(index)));
  const editedLines = lines.map(
    (line, index) => (hasPrefix ? '' : getPrefix(index)) + line.replace(LINE_PREFIX_PATTERN, ''),
  );
  return replaceSelection({ text, selection: { start, end } }, editedLines.join('\n'));
}

/** Replaces the selection with a block, which needs a blank line on either side. */
function insertBlock(
  editorText: EditorText,
  before: string,
  selected: string,
  after: string,
): EditorText {
  const precedingText = editorText.text.slice(0, editorText.selection.start);
  const lineEndCount = ['\n', '\n\n'].filter((ending) => precedingText.endsWith(ending)).length;
  const separator = precedingText === '' ? '' : '\n'.repeat(2 - lineEndCount);
  return replaceSelection(editorText, separator + before, selected, `${after}\n\n`);
}

/** Makes a code block of several lines or of an empty line, and inline code otherwise. */
export function formatAsCode(editorText: EditorText): EditorText {
  const { text, selection } = editorText;
  const selectedText = getSelectedText(editorText);
  const isOnEmptyLine =
    selectedText === '' &&
    /^\n*$/.test(text.charAt(selection.start - 1) + text.charAt(selection.end));
  return isOnEmptyLine || selectedText.includes('\n')
    ? insertBlock(editorText, '```\n', selectedText, '\n```')
    : toggleMarker(editorText, '`');
}

/** Keeps the selected text as the label and selects the address. */
export function insertLink(editorText: EditorText, defaultLabel: string): EditorText {
  const trimmed = trimSelection(editorText);
  const label = getSelectedText(trimmed) || defaultLabel;
  return replaceSelection(trimmed, `[${label}](`, 'https://', ')');
}

export function insertTable({ text, selection }: EditorText, columnName: string): EditorText {
  const cursor = { start: selection.end, end: selection.end };
  const remainder = ` | ${columnName} |\n| --- | --- |\n|  |  |`;
  return insertBlock({ text, selection: cursor }, '| ', columnName, remainder);
}
