import { hashSync } from 'bcryptjs';
import type { ClientBase } from 'pg';

import { TEST_LOGINS, type TestLogin } from '../testLogins';
import { roundToDigits } from './curves';
import type { Installation, Inventory, Point } from './model';
import { upsertRows, type Row } from './tables';

const BCRYPT_COST = 8;
const CURVE_WIDTH_FRACTION = 0.05;

/** Only a road's end points are known, so its course is drawn as a shallow S between them. */
function locateInstallation({ road, kilometer }: Installation): { lat: number; lng: number } {
  const fraction = kilometer / road.lengthKm;
  const latSpan = road.end[0] - road.start[0];
  const lngSpan = road.end[1] - road.start[1];
  const sideways = CURVE_WIDTH_FRACTION * Math.sin(2 * Math.PI * fraction);
  return {
    lat: roundToDigits(road.start[0] + latSpan * fraction + lngSpan * sideways, 5),
    lng: roundToDigits(road.start[1] + lngSpan * fraction - latSpan * sideways, 5),
  };
}

function createInstallationRow(installation: Installation): Row {
  return {
    id: installation.id,
    name: installation.name,
    name_en: installation.nameEn,
    road_no: installation.road.roadNo,
    province_code: installation.road.provinceCode,
    kilometer: installation.kilometer,
    removed_at: null,
    ...locateInstallation(installation),
  };
}

function createPointRow(point: Point): Row {
  return {
    ...createInstallationRow(point),
    layer: point.layer,
    district: point.road.district,
    adaptive: point.layer === 'signal' ? point.isAdaptive : null,
    lamp_count: point.layer === 'lighting' ? point.lampCount : null,
    circuit_count: point.layer === 'lighting' ? point.circuitCount : null,
  };
}

/** The salt is fixed, because a new hash would end the account's sessions at every start. */
function createAccountRow(login: TestLogin): Row {
  const salt = `$2b$${String(BCRYPT_COST).padStart(2, '0')}$${'.'.repeat(22)}`;
  return {
    id: login.username,
    username: login.username,
    display_name: login.displayName,
    password_hash: hashSync(login.password, salt),
    role: login.role,
    area_codes: login.areaCodes,
  };
}

/** Writes roads, points, sites and the test accounts. */
export async function writeInventory(client: ClientBase, { roads, points, sites }: Inventory): Promise<void> {
  const registeredRoads = roads.filter((road) => road.name !== null);
  await upsertRows(client, 'roads', registeredRoads, (road) => ({
    road_no: road.roadNo,
    name: road.name,
    name_en: road.nameEn,
  }));
  await upsertRows(client, 'points', points, createPointRow);
  await upsertRows(client, 'sites', sites, (site) => ({
    ...createInstallationRow(site),
    system_type: site.systemType,
    area_code: site.road.areaCode,
  }));
  await upsertRows(client, 'accounts', Object.values(TEST_LOGINS), createAccountRow);
}
