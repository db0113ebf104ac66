import type { ClientBase } from 'pg';

import { buildStillUrl, buildStreamUrl } from './cameras/cameraUrls';
import { DAY_MS, MINUTE_MS } from './curves';
import type { Camera, Device, Equipment, Outage, Site } from './model';
import { getRandomNumber } from './random';
import { upsertRows, type Row } from './tables';

const MAX_INITIAL_UPTIME_MS = 45 * DAY_MS;
const LAST_IMAGE_LEAD_MS = MINUTE_MS;

export interface DeviceWrite {
  /** The instant that the outages' offsets are relative to. */
  originMs: number;
  nowMs: number;
  cameraBaseUrl: string;
  /** The current outages, by device id. */
  outages: Map<string, Outage>;
  /** The outages of the previous write. With them, only changed devices are written; without them, all are. */
  previousOutages?: Map<string, Outage>;
}

function hasChanged({ id }: Device, { outages, previousOutages }: DeviceWrite): boolean {
  return !previousOutages || JSON.stringify(outages.get(id)) !== JSON.stringify(previousOutages.get(id));
}

function createEquipmentRow(site: Site, equipment: Equipment, write: DeviceWrite): Row {
  const outage = write.outages.get(equipment.id);
  const onlineSinceMs = write.previousOutages
    ? write.nowMs
    : write.originMs - getRandomNumber(site.id, DAY_MS, MAX_INITIAL_UPTIME_MS);
  return {
    id: equipment.id,
    site_id: site.id,
    kind: equipment.kind,
    status: outage?.status ?? 'online',
    last_change_at: new Date(outage ? write.originMs + outage.startOffsetMs : onlineSinceMs),
  };
}

function createCameraRow(site: Site, camera: Camera, sceneIndex: number, write: DeviceWrite): Row {
  const outage = write.outages.get(camera.id);
  const lastSeenMs = outage ? write.originMs + outage.startOffsetMs : write.nowMs;
  const source = { cameraId: camera.id, sceneIndex };
  return {
    id: camera.id,
    site_id: site.id,
    name: camera.name,
    online: !outage,
    offline_since: outage ? new Date(lastSeenMs) : null,
    stream_url: camera.stream && buildStreamUrl(write.cameraBaseUrl, { ...source, behavior: camera.stream }),
    last_image_url: camera.hasLastImage ? buildStillUrl(write.cameraBaseUrl, source) : null,
    last_image_at: camera.hasLastImage ? new Date(lastSeenMs - LAST_IMAGE_LEAD_MS) : null,
  };
}

function createAlertRows(camera: Camera, write: DeviceWrite): Row[] {
  const outage = write.outages.get(camera.id);
  if (!outage?.alert) return [];
  return [
    {
      id: `${camera.id}-alert`,
      camera_id: camera.id,
      opened_at: new Date(write.originMs + outage.startOffsetMs),
      severity: outage.alert.severity,
      acknowledged_on_web: outage.alert.isAcknowledged,
    },
  ];
}

/** Writes equipment, cameras and their alerts. */
export async function writeDevices(client: ClientBase, sites: Site[], write: DeviceWrite): Promise<void> {
  await upsertRows(client, 'equipment', sites, (site) =>
    site.equipment
      .filter((equipment) => hasChanged(equipment, write))
      .map((equipment) => createEquipmentRow(site, equipment, write)),
  );

  // Scenes are numbered in the wall's order, so that one page shows different ones.
  const changedCameras = sites
    .flatMap((site) =>
      site.cameras.map((camera) => ({ site, camera, sortKey: `${site.road.roadNo} ${site.name} ${camera.name}` })),
    )
    .sort((left, right) => left.sortKey.localeCompare(right.sortKey))
    .map((entry, sceneIndex) => ({ ...entry, sceneIndex }))
    .filter(({ camera }) => hasChanged(camera, write));
  await upsertRows(client, 'cameras', changedCameras, ({ site, camera, sceneIndex }) =>
    createCameraRow(site, camera, sceneIndex, write),
  );
  await upsertRows(client, 'camera_alerts', changedCameras, ({ camera }) => createAlertRows(camera, write));

  // Any statement on equipment adds to the write log, which tells staff that the web system still reports.
  await client.query('UPDATE equipment SET status = status WHERE false');
}
