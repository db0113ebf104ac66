import { createI18n } from '../../../i18n';
import { describeAreas } from '../describeAreas';

describe('describeAreas', () => {
  it.each([
    { areaCodes: [], expected: 'No area assigned' },
    { areaCodes: ['A1'], expected: 'Area A1' },
    { areaCodes: ['A1', 'A2'], expected: 'Areas A1, A2' },
    { areaCodes: ['A1', 'A2', 'A3', 'A4', 'A5'], expected: '5 areas' },
  ])('writes "$expected"', ({ areaCodes, expected }) => {
    expect(describeAreas(areaCodes, createI18n('en').t)).toBe(expected);
  });
});
