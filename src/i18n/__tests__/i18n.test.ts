import { createI18n } from '..';
import { en } from '../en';
import { th } from '../th';

function listEntries(group: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(group).flatMap(([name, value]: [string, string | object]) =>
    typeof value === 'string' ? [[prefix + name, value]] : listEntries(value, `${prefix}${name}.`),
  );
}

function listPlaceholders(text: string): string[] {
  return [...text.matchAll(/{{(\w+)/g)].map(([, name]) => String(name)).sort();
}

it('gives each Thai text the placeholders of its English text', () => {
  // English may word a count of one without the number.
  const mapPlaceholders = (translations: object) =>
    Object.fromEntries(
      listEntries(translations)
        .filter(([key]) => !key.endsWith('_one'))
        .map(([key, text]) => [key, listPlaceholders(text)]),
    );

  expect(mapPlaceholders(th)).toEqual(mapPlaceholders(en));
});

it('uses the micro sign, because the font has no Greek mu', () => {
  expect([...listEntries(en), ...listEntries(th)].filter(([, text]) => text.includes('\u03BC'))).toEqual([]);
});

it('leaves markup and translation syntax in a value as text', () => {
  const text = '<b>$t(common.back) {{text}}</b>';

  expect(createI18n('en').t('search.noResults', { text })).toBe(`Nothing found for “${text}”`);
});

describe('without Intl.PluralRules, as on Hermes', () => {
  beforeEach(() => {
    jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
      throw new TypeError('Intl.PluralRules is not a constructor');
    });
  });
  afterEach(() => jest.restoreAllMocks());

  it.each([
    ['en', 0, '0 points'],
    ['en', 1, '1 point'],
    ['en', 1200, '1,200 points'],
    ['th', 1, '1 จุด'],
    ['th', 2, '2 จุด'],
  ] as const)('pluralizes %s with a count of %d', (language, count, expected) => {
    expect(createI18n(language).t('points.count', { count })).toBe(expected);
  });
});
