import type { Point } from '../../../src/services/api/types';
import type { Pin } from '../../../src/stores/pinStore';
import type { ScenarioContext } from '../scenario';

/** The start of road อย.4005. */
export const BANG_BAN_POSITION = { latitude: 14.372, longitude: 100.487 };

/** The road with the longest name in the register. */
export const LONGEST_NAME_ROAD_NO = 'ปท.3017';

export async function grantLocation(
  { app }: ScenarioContext,
  position = BANG_BAN_POSITION,
  accuracy = 10,
): Promise<void> {
  await app.page.context().grantPermissions(['geolocation']);
  await app.page.context().setGeolocation({ ...position, accuracy });
}

/** Replaces the pins in the device's storage, the first one newest, and launches the app. */
export async function launchWithPins({ app, apiUrl }: ScenarioContext, pointIds: string[]): Promise<void> {
  const points = (await (await fetch(`${apiUrl}/points?ids=${pointIds.join()}`)).json()) as Point[];
  const pins = points.map((point): Pin => {
    const createdAt = new Date(Date.now() - pointIds.indexOf(point.id)).toISOString();
    return { pointId: point.id, layer: point.layer, createdAt, point, isAvailable: true, fetchedAt: Date.now() };
  });
  await app.launch();
  await app.page.evaluate((pins) => {
    localStorage.clear();
    for (const pin of pins) localStorage.setItem(`pin.v1:${pin.pointId}`, JSON.stringify(pin));
  }, pins);
  await app.launch();
}

/** Adds 500 flooded points in 20 provinces. A fifth of them are stale, and a third impassable. */
export async function insertFloodDay({ database, waitForPoint }: ScenarioContext): Promise<void> {
  await database.query(`
    INSERT INTO points (id, layer, name, name_en, road_no, province_code, kilometer, lat, lng)
    SELECT 'gauge-' || n, 'flood', 'สะพานข้ามคลองระบายน้ำที่ ' || n, 'Drainage canal bridge ' || n,
           road_prefix || '.' || (5000 + n % 7), code, n % 113 + 0.45,
           lat + (n * 7919 % 401 - 200) / 1000.0, lng + (n * 6007 % 401 - 200) / 1000.0
    FROM generate_series(1, 500) AS n
    JOIN (SELECT *, row_number() OVER (ORDER BY code) - 1 AS row_index FROM provinces) AS province
      ON row_index = n % 20;
    INSERT INTO flood_readings (point_id, read_at, level, water_cm, passable)
    SELECT 'gauge-' || n, now() - CASE WHEN n % 25 < 5 THEN interval '9 hours' ELSE interval '5 minutes' END,
           'flooded', 10 + n % 140, n % 3 <> 0
    FROM generate_series(1, 500) AS n`);
  await waitForPoint('gauge-500', (point) => point?.status === 'critical');
}

/** Adds 300 sites with a fault each to area A1. They are named after roads, so the names are long. */
export async function insertFaults({ database }: ScenarioContext): Promise<void> {
  await database.query(`
    INSERT INTO sites (id, system_type, name, name_en, road_no, province_code, area_code, kilometer, lat, lng)
    SELECT 'cabinet-' || n, 'lighting', name, name_en, road_no, 'TH-14', 'A1', n % 40,
           14 + n * 7919 % 801 / 1000.0, 100.1 + n * 6007 % 701 / 1000.0
    FROM generate_series(0, 299) AS n
    JOIN (SELECT *, row_number() OVER (ORDER BY length(name) DESC) - 1 AS row_index FROM roads) AS road
      ON row_index = n % 30;
    INSERT INTO equipment (id, site_id, kind, status, last_change_at)
    SELECT 'circuit-' || n, 'cabinet-' || n, 'lightingController', 'fault', now() - n * interval '7 minutes'
    FROM generate_series(0, 299) AS n`);
}
