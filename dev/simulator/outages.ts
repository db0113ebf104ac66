import { floorToMultiple, MINUTE_MS } from './curves';
import type { Device, Outage, Site } from './model';
import { getRandomFraction, getRandomItem, getRandomNumber } from './random';

const STORM_CAMERA_COUNT = 40;
const STORM_AREA_CODE = 'A1';
const STORM_SITE_INTERVAL_MS = MINUTE_MS;

const OUTAGE_WINDOW_MS = 20 * MINUTE_MS;
const OUTAGE_PROBABILITY_PER_WINDOW = 0.03;
const ACKNOWLEDGEMENT_DELAY_MS = 6 * MINUTE_MS;

/** A device fails at most once in each window after seeding, and recovers before the window ends. */
function findRandomOutage(device: Device, elapsedMs: number): Outage | undefined {
  const windowStartMs = floorToMultiple(elapsedMs, OUTAGE_WINDOW_MS);
  const key = `${device.id}:${windowStartMs}`;
  if (getRandomFraction(key) >= OUTAGE_PROBABILITY_PER_WINDOW) return undefined;
  const startOffsetMs = windowStartMs + Math.round(getRandomNumber(`${key}:start`, 0.02, 0.5) * OUTAGE_WINDOW_MS);
  const endOffsetMs = windowStartMs + getRandomNumber(`${key}:end`, 0.6, 1) * OUTAGE_WINDOW_MS;
  if (elapsedMs < startOffsetMs || elapsedMs >= endOffsetMs) return undefined;
  return {
    status: getRandomItem(`${key}:status`, ['offline', 'fault']),
    startOffsetMs,
    alert: {
      severity: getRandomItem(`${key}:severity`, [1, 2, 3]),
      isAcknowledged: elapsedMs - startOffsetMs > ACKNOWLEDGEMENT_DELAY_MS,
    },
  };
}

/**
 * Returns outages by device id for a storm that has just crossed one area, a site each minute.
 * Every second site loses power, so its equipment is offline too.
 */
export function createStormOutages(sites: Site[], elapsedMs: number): Map<string, Outage> {
  const outages = new Map<string, Outage>();
  const exposedSites = sites.filter(
    (site) => site.hasRandomOutages && site.road.areaCode === STORM_AREA_CODE && site.cameras.length > 0,
  );
  let remainingCameraCount = STORM_CAMERA_COUNT;
  for (const [index, site] of exposedSites.entries()) {
    if (remainingCameraCount === 0) break;
    const hasLostPower = index % 2 === 0;
    const cameras = site.cameras.slice(0, remainingCameraCount);
    const outage: Outage = {
      status: 'offline',
      startOffsetMs: elapsedMs - index * STORM_SITE_INTERVAL_MS,
      alert: { severity: hasLostPower ? 3 : 2, isAcknowledged: index % 5 === 4 },
    };
    for (const device of [...cameras, ...(hasLostPower ? site.equipment : [])]) outages.set(device.id, outage);
    remainingCameraCount -= cameras.length;
  }
  return outages;
}

/** Returns the outages at `elapsedMs` after seeding, by device id. */
export function listOutages(sites: Site[], elapsedMs: number): Map<string, Outage> {
  const outages = new Map<string, Outage>();
  for (const site of sites) {
    for (const device of [...site.equipment, ...site.cameras]) {
      const outage = device.outage ?? (site.hasRandomOutages ? findRandomOutage(device, elapsedMs) : undefined);
      if (outage) outages.set(device.id, outage);
    }
  }
  return outages;
}
