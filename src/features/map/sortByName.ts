import type { Language } from '../../i18n';
import { getLocalizedName } from '../../lib/format';

/** Returns a copy in dictionary order: a Thai name that starts with a vowel sorts under its consonant. */
export function sortByName<Item extends { name: string; nameEn: string | null }>(
  items: readonly Item[],
  language: Language,
): Item[] {
  const { compare } = new Intl.Collator(language, { numeric: true });
  return [...items].sort((first, second) =>
    compare(getLocalizedName(first, language), getLocalizedName(second, language)),
  );
}
