import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';

import { startSimulator } from '../../dev/simulator/simulator';
import { createPool, createTemporaryDatabase, ensureDatabase, getDatabaseUrl } from '../../dev/stack/database';
import { exportPreview, servePreview } from '../../dev/stack/preview';
import { PROJECT_DIRECTORY } from '../../dev/stack/processes';
import { buildServer, migrateDatabase } from '../../dev/stack/server';
import { saveRunSettings } from './runSettings';

// Each test rewrites the camera rows with the address of its own camera simulator.
const TEMPLATE_CAMERA_URL = 'http://camera.invalid';

async function seedTemplate(databaseUrl: string): Promise<void> {
  const pool = createPool(databaseUrl);
  try {
    await startSimulator({ pool, cameraBaseUrl: TEMPLATE_CAMERA_URL });
    await pool.query('ANALYZE');
  } finally {
    await pool.end();
  }
}

/** Builds the server and the preview, and seeds the database that each test copies. Returns the teardown. */
export default async function setUpRun(): Promise<() => Promise<void>> {
  const cleanups: (() => Promise<void>)[] = [];
  async function tearDownRun(): Promise<void> {
    for (const cleanUp of cleanups.toReversed()) await cleanUp();
  }

  try {
    const databaseUrl = getDatabaseUrl();
    await ensureDatabase(databaseUrl);
    await mkdir(path.join(PROJECT_DIRECTORY, 'build'), { recursive: true });
    const outputDirectory = await mkdtemp(path.join(PROJECT_DIRECTORY, 'build', 'e2e-'));
    cleanups.push(() => rm(outputDirectory, { recursive: true }));
    const serverBinaryPath = await buildServer(outputDirectory);

    let previewUrl = process.env.E2E_PREVIEW_URL;
    if (!previewUrl) {
      const previewDirectory = path.join(outputDirectory, 'preview');
      await exportPreview(previewDirectory);
      const preview = await servePreview(previewDirectory);
      cleanups.push(preview.close);
      previewUrl = preview.url;
    }

    const template = await createTemporaryDatabase(databaseUrl);
    cleanups.push(template.drop);
    await migrateDatabase(serverBinaryPath, template.url);
    await seedTemplate(template.url);

    saveRunSettings({ databaseUrl, templateDatabaseName: template.name, serverBinaryPath, previewUrl });
    return tearDownRun;
  } catch (error) {
    await tearDownRun();
    throw error;
  }
}
