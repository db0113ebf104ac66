import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';

import { EXPO_CLI_PATH, PROJECT_DIRECTORY, runCommand } from '../stack/processes';
import { RELEASE_SETTINGS } from './releaseSettings';

const { Manifest, Scheme } = AndroidConfig;
const APPLICATION_ID = 'th.kilopost.app';

const projectCopy = mkdtempSync(path.join(tmpdir(), 'kilopost-prebuild-'));

function readText(relativePath: string): string {
  return readFileSync(path.join(projectCopy, relativePath), 'utf8');
}

function readManifest(): Promise<AndroidConfig.Manifest.AndroidManifest> {
  return Manifest.readAndroidManifestAsync(path.join(projectCopy, 'android/app/src/main/AndroidManifest.xml'));
}

function readInfoPlist(): Record<string, unknown> {
  return JSON.parse(JSON.stringify(plist.parse(readText('ios/Kilopost/Info.plist'))));
}

before(async () => {
  for (const name of ['app.config.ts', 'package.json', 'assets']) {
    cpSync(path.join(PROJECT_DIRECTORY, name), path.join(projectCopy, name), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_DIRECTORY, 'node_modules'), path.join(projectCopy, 'node_modules'));
  await runCommand(
    process.execPath,
    [EXPO_CLI_PATH, 'prebuild', '--no-install', '--template', './node_modules/expo/template.tgz'],
    {
      workingDirectory: projectCopy,
      environment: RELEASE_SETTINGS,
    },
  );
});

after(() => rmSync(projectCopy, { recursive: true }));

describe('the generated Android project', () => {
  it('has the application id', () => {
    assert.match(readText('android/app/build.gradle'), new RegExp(`applicationId '${APPLICATION_ID}'`));
  });

  it('takes its version code from BUILD_NUMBER', () => {
    assert.match(readText('android/app/build.gradle'), /versionCode 7\b/);
  });

  it('is named in both languages', () => {
    assert.match(readText('android/app/src/main/res/values/strings.xml'), /"app_name">Kilopost</);
    assert.match(readText('android/app/src/main/res/values-b+th/strings.xml'), /"app_name">"หลักกิโล"</);
  });

  it('has an adaptive icon with a monochrome layer', () => {
    assert.match(readText('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml'), /<foreground.*<monochrome/s);
  });

  it('has a navy splash screen', () => {
    assert.match(readText('android/app/src/main/res/values/colors.xml'), /"splashscreen_background">#172033</);
  });

  it('opens only kilopost: links', async () => {
    assert.deepEqual(Scheme.getSchemesFromManifest(await readManifest()), ['kilopost']);
  });

  it('holds the Android Maps key', async () => {
    const key = Manifest.getMainApplicationMetaDataValue(await readManifest(), 'com.google.android.geo.API_KEY');
    assert.equal(key, RELEASE_SETTINGS.GOOGLE_MAPS_ANDROID_API_KEY);
  });

  it('requests only network, foreground location and vibration', async () => {
    const permissions = (await readManifest()).manifest['uses-permission'] ?? [];
    const names = permissions
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
    assert.deepEqual(names.sort(), ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION', 'INTERNET', 'VIBRATE']);
  });

  it('allows no backup', async () => {
    assert.equal(Manifest.getMainApplicationOrThrow(await readManifest()).$['android:allowBackup'], 'false');
  });

  it('allows cleartext traffic in debug builds only', () => {
    assert.doesNotMatch(
      readText('android/app/src/main/AndroidManifest.xml'),
      /usesCleartextTraffic="true"|networkSecurityConfig/,
    );
    assert.match(readText('android/app/src/debug/AndroidManifest.xml'), /usesCleartextTraffic="true"/);
  });

  it('starts in portrait', async () => {
    assert.equal(Manifest.getMainActivityOrThrow(await readManifest()).$['android:screenOrientation'], 'portrait');
  });
});

describe('the generated iOS project', () => {
  it('has the bundle identifier', () => {
    assert.match(
      readText('ios/Kilopost.xcodeproj/project.pbxproj'),
      new RegExp(`PRODUCT_BUNDLE_IDENTIFIER = "?${APPLICATION_ID}"?;`),
    );
  });

  it('takes its bundle version from BUILD_NUMBER', () => {
    assert.equal(readInfoPlist().CFBundleVersion, '7');
  });

  it('is named in both languages', () => {
    assert.equal(readInfoPlist().CFBundleDisplayName, 'Kilopost');
    assert.match(readText('ios/Kilopost/Supporting/th.lproj/InfoPlist.strings'), /CFBundleDisplayName = "หลักกิโล"/);
  });

  it('has the app icon', () => {
    assert.ok(
      existsSync(path.join(projectCopy, 'ios/Kilopost/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png')),
    );
  });

  it('opens only kilopost: links and its own identifier', () => {
    assert.deepEqual(readInfoPlist().CFBundleURLTypes, [{ CFBundleURLSchemes: ['kilopost', APPLICATION_ID] }]);
  });

  it('passes the iOS Maps key to Google Maps', () => {
    assert.ok(
      readText('ios/Kilopost/AppDelegate.swift').includes(
        `provideAPIKey("${RELEASE_SETTINGS.GOOGLE_MAPS_IOS_API_KEY}")`,
      ),
    );
  });

  it('requests only foreground location', () => {
    // A build phase of expo-dev-client removes the local network entry from every configuration but Debug.
    assert.match(readText('ios/Kilopost.xcodeproj/project.pbxproj'), /Strip Local Network Keys for Release/);
    const keys = Object.keys(readInfoPlist()).filter((key) => key.endsWith('UsageDescription'));
    assert.deepEqual(keys.sort(), ['NSLocalNetworkUsageDescription', 'NSLocationWhenInUseUsageDescription']);
  });

  it('explains the location request in both languages', () => {
    assert.match(
      readText('ios/Kilopost/Supporting/en.lproj/InfoPlist.strings'),
      /NSLocationWhenInUseUsageDescription = "Kilopost/,
    );
    assert.match(
      readText('ios/Kilopost/Supporting/th.lproj/InfoPlist.strings'),
      /NSLocationWhenInUseUsageDescription = "หลักกิโล/,
    );
  });

  it('allows no cleartext traffic', () => {
    assert.deepEqual(readInfoPlist().NSAppTransportSecurity, {
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });

  it('starts in portrait', () => {
    assert.equal(readInfoPlist().EXDefaultScreenOrientationMask, 'UIInterfaceOrientationMaskPortrait');
  });
});
