import { hashSync } from 'bcryptjs';
import type { ClientBase } from 'pg';

import { TEST_LOGINS, type TestLogin } from '../testLogins';
import type { Installation, Inventory, Point } from './model';
import { locateKilometer } from './roadCourse';
import { upsertRows, type Row } from './tables';

const BCRYPT_COST = 8;

function createInstallationRow(installation: Installation): Row {
  return {
    id: installation.id,
    name: installation.name,
    name_en: installation.nameEn,
    road_no: installation.road.roadNo,
    province_code: installation.road.provinceCode,
    kilometer: installation.kilometer,
    removed_at: null,
    ...locateKilometer(installation.road, installation.kilometer),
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
