/** What the global setup prepares once for all tests. Workers are other processes, so it travels in the environment. */
export interface RunSettings {
  databaseUrl: string;
  templateDatabaseName: string;
  serverBinaryPath: string;
  previewUrl: string;
}

export function saveRunSettings(settings: RunSettings): void {
  process.env.E2E_RUN_SETTINGS = JSON.stringify(settings);
}

export function loadRunSettings(): RunSettings {
  if (!process.env.E2E_RUN_SETTINGS) throw new Error('E2E_RUN_SETTINGS is not set: the global setup has not run');
  return JSON.parse(process.env.E2E_RUN_SETTINGS) as RunSettings;
}
