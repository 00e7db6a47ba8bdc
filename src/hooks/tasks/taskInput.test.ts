import { estimateSchema, normalizeTag, splitMessageText, titleSchema } from './taskInput';

describe('estimateSchema', () => {
  it.each([
    ['1,5', 1.5],
    ['1.5', 1.5],
    ['0,25', 0.25],
    ['.5', 0.5],
    ['999', 999],
    ['0', 0],
    ['', null],
  ])('reads "%s" as %s', (text, expectedHours) => {
    expect(estimateSchema.parse(text)).toBe(expectedHours);
  });

  it.each([
    ['1,3', 'estimate_step'],
    ['1.000', 'estimate_decimals'],
    ['999,25', 'estimate_too_large'],
    ['-1', 'estimate_not_number'],
    ['2h', 'estimate_not_number'],
    [',', 'estimate_not_number'],
  ])('refuses "%s" with %s', (text, expectedCode) => {
    expect(estimateSchema.safeParse(text).error?.issues[0]?.message).toBe(expectedCode);
  });
});

describe('titleSchema', () => {
  it('refuses a title of spaces', () => {
    expect(titleSchema.safeParse('   ').error?.issues[0]?.message).toBe('title_required');
  });

  it('counts an emoji as one character', () => {
    expect(titleSchema.safeParse('🚀'.repeat(200)).success).toBe(true);
  });
});

describe('normalizeTag', () => {
  it.each([' Bug', 'bug', '#bug'])('reads "%s" as bug', (text) => {
    expect(normalizeTag(text)).toBe('bug');
  });
});

describe('splitMessageText', () => {
  it('uses a short message as the title alone', () => {
    expect(splitMessageText('Fix login')).toEqual({ title: 'Fix login', description: '' });
  });

  it('keeps a message of several lines as the description', () => {
    expect(splitMessageText('Fix login\non Android')).toEqual({
      title: 'Fix login',
      description: 'Fix login\non Android',
    });
  });
});
