import { sortByName } from '../sortByName';

function sortNames(names: string[]) {
  return sortByName(
    names.map((name) => ({ name, nameEn: null })),
    'th',
  ).map(({ name }) => name);
}

describe('sortByName', () => {
  it('sorts a Thai name that starts with a vowel under its consonant', () => {
    expect(sortNames(['ลพบุรี', 'เชียงใหม่', 'ขอนแก่น'])).toEqual(['ขอนแก่น', 'เชียงใหม่', 'ลพบุรี']);
  });

  it('sorts numbers by value', () => {
    expect(sortNames(['ตู้ 10', 'ตู้ 2'])).toEqual(['ตู้ 2', 'ตู้ 10']);
  });
});
