import { parseMarkdown } from './markdownDocument';
import { getNodeText } from './markdownNodes';
import { buildTaskLink } from './wikiUrls';

const listHeadingTexts = (source: string) => parseMarkdown(source).headings.map(({ text }) => text);

describe('parseMarkdown', () => {
  it.each([
    ['## **Roll** back', ['Roll back']],
    ['Deploy\r\n======\r\n', ['Deploy']],
    ['> # Quoted\n\n- # Listed', ['Quoted', 'Listed']],
    ['#\n#', ['', '']],
    ['```\n# note\n```', []],
    ['<h1>Deploy</h1>', []],
  ])('finds the headings that the server finds in %j', (source, expectedTexts) => {
    expect(listHeadingTexts(source)).toEqual(expectedTexts);
  });

  it('names the block that holds each heading', () => {
    const { headings } = parseMarkdown('Intro\n\n# One\n\nText\n\n> # Two');

    expect(headings.map(({ blockIndex }) => blockIndex)).toEqual([1, 3]);
  });

  it.each([
    ['paragraph', 'word '.repeat(40_000)],
    ['word', 'x'.repeat(200_000)],
    ['list', '- list item\n'.repeat(5000)],
    ['quote', '> line of text\n'.repeat(5000)],
    ['table', `| a | b |\n| - | - |\n${'| first | second |\n'.repeat(3000)}`],
    ['code block', `\`\`\`\n${'npm run build\n'.repeat(10_000)}\`\`\``],
  ])('splits one very long %s into small blocks', (_name, source) => {
    const lengths = parseMarkdown(source).blocks.map((block) => getNodeText(block).length);

    expect(Math.max(...lengths)).toBeLessThanOrEqual(4000);
  });

  it('loses no text when it splits a block', () => {
    const source = 'Розгортання **bold** '.repeat(2000).trim();

    const text = parseMarkdown(source).blocks.map(getNodeText).join('');

    expect(text).toBe(source.replaceAll('**', ''));
  });

  it('continues the numbering in the next part of a split list', () => {
    const [firstPart, secondPart] = parseMarkdown('1. item\n'.repeat(200)).blocks;

    expect(secondPart?.children[0]?.index).toBe(firstPart?.children.length);
  });

  it('reads back the title of an inserted task unchanged', () => {
    const title = 'Fix [login] *now* | `a_b` <c> \\ R&amp;D ~~old~~';

    const { blocks } = parseMarkdown(buildTaskLink('42', title));

    expect(blocks.map(getNodeText)).toEqual([title]);
  });
});
