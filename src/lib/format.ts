import type { TFunction } from 'i18next';

import type { Language } from '../i18n';
import type { Road } from '../services/api/types';

const METERS_PER_KILOMETER = 1000;

// Constructing an Intl.NumberFormat is slow on Hermes, so each precision keeps one.
const numberFormats = new Map<number, Intl.NumberFormat>();

/** "1,234.5". Thai and English use the same digits and separators. */
export function formatNumber(value: number, maximumFractionDigits = 0): string {
  let numberFormat = numberFormats.get(maximumFractionDigits);
  if (!numberFormat) {
    numberFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits });
    numberFormats.set(maximumFractionDigits, numberFormat);
  }
  return numberFormat.format(value);
}

/** Writes 12.5 as "12+500", the notation on kilometre posts. */
export function formatKilometerPost(kilometer: number): string {
  const totalMeters = Math.round(kilometer * METERS_PER_KILOMETER);
  const meters = String(totalMeters % METERS_PER_KILOMETER).padStart(3, '0');
  return `${Math.floor(totalMeters / METERS_PER_KILOMETER)}+${meters}`;
}

/** "850 m", "2.1 km" or "11 km". */
export function formatDistance(distanceKm: number, t: TFunction): string {
  const roundedMeters = Math.round(distanceKm * 100) * 10;
  if (roundedMeters < METERS_PER_KILOMETER) {
    return t('common.distance.meters', { value: roundedMeters });
  }
  const value = distanceKm < 9.95 ? distanceKm.toFixed(1) : formatNumber(distanceKm);
  return t('common.distance.kilometers', { value });
}

/** Joins the non-empty parts with a middle dot. */
export function joinDetails(parts: readonly (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Returns the English name in English where there is one, otherwise the Thai name. */
export function getLocalizedName(entity: { name: string; nameEn?: string | null }, language: Language): string {
  return language === 'en' && entity.nameEn ? entity.nameEn : entity.name;
}

/** Returns null for a road that is not in the register. Names in the register can contain line breaks. */
export function getRoadName({ name, nameEn }: Pick<Road, 'name' | 'nameEn'>, language: Language): string | null {
  return name === null ? null : getLocalizedName({ name, nameEn }, language).replace(/\s+/g, ' ');
}
