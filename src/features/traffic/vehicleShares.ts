import type { TFunction } from 'i18next';

const TRANSLATED_TYPES = ['motorcycle', 'car', 'pickup', 'bus', 'truck', 'trailer', 'other'] as const;

interface VehicleShare {
  vehicleType: string;
  label: string;
  vehicleCount: number;
  /** The part of all classified vehicles, from 0 to 1. */
  fraction: number;
}

/** The vehicle types, the most common first, or none when no vehicle was classified. */
export function listVehicleShares(byType: Readonly<Record<string, number>>, t: TFunction): VehicleShare[] {
  const entries = Object.entries(byType);
  const classifiedCount = entries.reduce((sum, [, vehicleCount]) => sum + vehicleCount, 0);
  if (classifiedCount === 0) return [];

  return entries
    .map(([vehicleType, vehicleCount]) => {
      const translatedType = TRANSLATED_TYPES.find((type) => type === vehicleType);
      const label = translatedType ? t(`points.traffic.vehicleType.${translatedType}`) : vehicleType;
      return { vehicleType, label, vehicleCount, fraction: vehicleCount / classifiedCount };
    })
    .sort((first, second) => second.vehicleCount - first.vehicleCount);
}
