import { getInitials } from './getInitials';

describe('getInitials', () => {
  it.each([
    ['Olena Melnyk', 'OM'],
    ['  ana maría  soto ', 'AS'],
    ['Надія Коваль', 'НК'],
    ['E\u0301mile', 'É'],
    ['王小明', '王'],
    ['محمد علي', 'م'],
    ['🎉 Jonas (QA)', 'JQ'],
    ['🎉', '🎉'],
    ['', ''],
  ])('abbreviates "%s" to "%s"', (name, expected) => {
    expect(getInitials(name)).toBe(expected);
  });
});
