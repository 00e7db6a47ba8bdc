import { isEmojiOnly, parseMessageText, renderMentions } from './messageText';

const USER_ID = '7d3f6c1e-0000-4000-8000-000000000001';

describe('parseMessageText', () => {
  it('splits text, mentions and code', () => {
    expect(parseMessageText(`<@${USER_ID}> run \`npm ci\``)).toEqual([
      { kind: 'mention', userId: USER_ID },
      { kind: 'text', text: ' run ' },
      { kind: 'code', text: 'npm ci' },
    ]);
  });

  it.each([
    ['See https://example.com/a?b=1.', 'https://example.com/a?b=1'],
    ['(www.example.com)', 'https://www.example.com'],
    ['Write to info@example.com', 'mailto:info@example.com'],
    [`crewline://tasks/${USER_ID}`, `crewline://tasks/${USER_ID}`],
  ])('finds the link in %s', (text, url) => {
    expect(parseMessageText(text)).toContainEqual(expect.objectContaining({ kind: 'link', url }));
  });

  it.each(['javascript:alert(1)', 'file:///notes.txt', '`https://example.com`'])(
    'finds no link in %s',
    (text) => {
      expect(parseMessageText(text).map(({ kind }) => kind)).not.toContain('link');
    },
  );
});

describe('renderMentions', () => {
  it('leaves a token in code unchanged', () => {
    const token = `<@${USER_ID}>`;

    expect(renderMentions(`${token} \`${token}\``, () => 'Lena')).toBe(`@Lena \`${token}\``);
  });
});

describe('isEmojiOnly', () => {
  it.each([
    ['🎉', true],
    ['👍🏽 ❤️', true],
    ['👨‍👩‍👧', true],
    ['🎉🎉🎉🎉', false],
    ['ok 👍', false],
    ['12', false],
  ])('for %s is %s', (text, expected) => {
    expect(isEmojiOnly(text)).toBe(expected);
  });
});
