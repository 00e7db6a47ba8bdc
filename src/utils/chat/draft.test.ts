import {
  changeDraftText,
  findMentionQuery,
  insertMention,
  parseDraft,
  serializeDraft,
} from './draft';

const LENA = { id: '7d3f6c1e-0000-4000-8000-000000000001', displayName: 'Lena Lang' };
const NAMESAKE = { ...LENA, id: '7d3f6c1e-0000-4000-8000-000000000002' };

describe('findMentionQuery', () => {
  it.each([
    ['@', ''],
    ['Hi @José M', 'José M'],
    ['(@le', 'le'],
    ['info@lena', null],
    ['meet @ noon', null],
    ['@le\nna', null],
  ])('for %j is %j', (text, expected) => {
    expect(findMentionQuery({ text, mentions: [] }, text.length)).toBe(expected);
  });

  it('is null after a picked name', () => {
    expect(findMentionQuery({ text: '@Lena Lang', mentions: [LENA] }, 10)).toBeNull();
  });
});

describe('insertMention', () => {
  it('replaces the name before the caret and keeps the rest', () => {
    const draft = insertMention({ text: 'Hi @le please', mentions: [] }, 6, LENA);

    expect(draft.text).toBe('Hi @Lena Lang please');
  });
});

describe('serializeDraft', () => {
  it('gives namesakes their tokens in the order of picking', () => {
    const draft = { text: '@Lena Lang and @Lena Lang', mentions: [NAMESAKE, LENA] };

    expect(serializeDraft(draft)).toBe(`<@${NAMESAKE.id}> and <@${LENA.id}>`);
  });

  it('forgets a person whose name was deleted', () => {
    const clearedDraft = changeDraftText({ text: '@Lena Lang', mentions: [LENA] }, '@');

    expect(serializeDraft(insertMention(clearedDraft, 1, NAMESAKE))).toBe(`<@${NAMESAKE.id}>`);
  });

  it.each(['`@Lena Lang`', '@Lena Langer'])('makes no token in %s', (text) => {
    expect(serializeDraft({ text, mentions: [LENA] })).toBe(text);
  });

  it('restores the tokens of a parsed message', () => {
    const text = `<@${LENA.id}>, ask <@${NAMESAKE.id}> and <@${LENA.id}>`;

    expect(serializeDraft(parseDraft(text, () => 'Lena (Design)'))).toBe(text);
  });
});
