import assert from 'node:assert/strict';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';

import { TEST_LOGINS } from '../testLogins';
import { exportBundles } from './exportBundles';
import { RELEASE_SETTINGS } from './releaseSettings';

const PLATFORMS = ['android', 'ios'];

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'kilopost-export-'));
let outputDirectory: string;

function findBundlePath(platform: string): string {
  const metadata = JSON.parse(readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'));
  return path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
}

/** Returns the path of every module in the bundle, relative to the project and with a leading slash. */
function listModules(platform: string): string[] {
  return JSON.parse(readFileSync(`${findBundlePath(platform)}.map`, 'utf8')).sources;
}

before(async () => {
  outputDirectory = await exportBundles(PLATFORMS, temporaryDirectory);
});

after(() => rmSync(temporaryDirectory, { recursive: true }));

for (const platform of PLATFORMS) {
  describe(`the ${platform} bundle`, () => {
    it('holds the app', () => {
      assert.ok(listModules(platform).includes('/src/app/App.tsx'));
    });

    it('holds the API address of the build', () => {
      assert.ok(readFileSync(findBundlePath(platform)).includes(RELEASE_SETTINGS.EXPO_PUBLIC_API_URL));
    });

    it('holds no development or test module', () => {
      const developmentModules = listModules(platform).filter((source) =>
        /^\/(dev|e2e|bench|__integration__)\/|^\/src\/.*__tests__/.test(source),
      );
      assert.deepEqual(developmentModules, []);
    });

    it('holds no test login', () => {
      const bundle = readFileSync(findBundlePath(platform));
      const credentials = Object.values(TEST_LOGINS).flatMap(({ username, password }) => [username, password]);
      assert.deepEqual(
        credentials.filter((credential) => bundle.includes(credential)),
        [],
      );
    });
  });
}

describe('a release export', () => {
  for (const name of ['EXPO_PUBLIC_API_URL', 'GOOGLE_MAPS_ANDROID_API_KEY', 'GOOGLE_MAPS_IOS_API_KEY']) {
    it(`fails without ${name}`, () =>
      assert.rejects(
        exportBundles(PLATFORMS, temporaryDirectory, { [name]: undefined, NODE_ENV: undefined }),
        new RegExp(`needs ${name}`),
      ));
  }

  it('fails with an http: API address', () =>
    assert.rejects(
      exportBundles(PLATFORMS, temporaryDirectory, {
        EXPO_PUBLIC_API_URL: 'http://api.kilopost.example',
        NODE_ENV: undefined,
      }),
      /must be an https: URL/,
    ));
});
