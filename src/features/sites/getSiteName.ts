import type { Language } from '../../i18n';
import { getLocalizedName } from '../../lib/format';

/** Names the site of a device or an alert. */
export function getSiteName(row: { siteName: string; siteNameEn: string | null }, language: Language): string {
  return getLocalizedName({ name: row.siteName, nameEn: row.siteNameEn }, language);
}
