/** Fails if the app's permissions differ from the lists below, which docs/phone-builds.md explains. */
import { existsSync } from 'node:fs';
import path from 'node:path';

import configPlugins from 'expo/config-plugins.js';
import { z } from 'zod';

import { runMobileCommand } from './mobile-cli';

const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.CAMERA',
  'android.permission.INTERNET',
  'android.permission.MODIFY_AUDIO_SETTINGS',
  'android.permission.RECORD_AUDIO',
  'android.permission.VIBRATE',
];

const EXPECTED_IOS_PERMISSIONS = [
  'NSCameraUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
  'NSSpeechRecognitionUsageDescription',
];

const IOS_PERMISSION_KEY_PATTERN = /UsageDescription$|^UIBackgroundModes$|^UIFileSharingEnabled$/;

const manifestSchema = z.object({
  manifest: z.object({
    'uses-permission': z
      .array(z.object({ $: z.object({ 'android:name': z.string(), 'tools:node': z.string().optional() }) }))
      .default([]),
  }),
});
const plistSchema = z.record(z.string(), z.unknown());
const modResultsSchema = z.object({
  ios: z.object({ infoPlist: plistSchema, entitlements: plistSchema }),
  android: z.object({ manifest: manifestSchema }),
});
const appConfigSchema = z.object({ _internal: z.object({ modResults: modResultsSchema }) });

const androidProjectSchema = z.object({ sourceDir: z.string() });
const expoModulesSchema = z.object({
  modules: z.array(z.object({ projects: z.array(androidProjectSchema) })),
});
const reactNativeModulesSchema = z.object({
  dependencies: z.record(z.string(), z.object({ platforms: z.object({ android: androidProjectSchema }) })),
});

type Manifest = z.infer<typeof manifestSchema>;

function readAutolinkingJson(subcommand: string): unknown {
  return JSON.parse(
    runMobileCommand('expo-modules-autolinking', [subcommand, '--platform', 'android', '--json']),
  );
}

/** Gradle merges these into the app's manifest, and `expo config` does not show them. */
async function readLibraryManifests(): Promise<Manifest[]> {
  const { modules } = expoModulesSchema.parse(readAutolinkingJson('resolve'));
  const { dependencies } = reactNativeModulesSchema.parse(readAutolinkingJson('react-native-config'));
  const projects = [
    ...modules.flatMap((expoModule) => expoModule.projects),
    ...Object.values(dependencies).map((dependency) => dependency.platforms.android),
  ];
  const manifests = await Promise.all(
    projects
      .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
      .filter((manifestPath) => existsSync(manifestPath))
      .map((manifestPath) => configPlugins.XML.readXMLAsync({ path: manifestPath })),
  );
  // The parser returns a string for an empty <manifest> element.
  return manifests
    .filter(({ manifest }) => typeof manifest !== 'string')
    .map((xml) => manifestSchema.parse(xml));
}

function mergeAndroidPermissions(manifests: Manifest[]): string[] {
  const attributes = manifests.flatMap(({ manifest }) => manifest['uses-permission'].map(({ $ }) => $));
  const blockedNames = attributes
    .filter((attribute) => attribute['tools:node'] === 'remove')
    .map((attribute) => attribute['android:name']);
  const names = new Set(attributes.map((attribute) => attribute['android:name']));
  return [...names].filter((name) => !blockedNames.includes(name));
}

function comparePermissions(platform: string, actual: string[], expected: string[]): void {
  console.log(`${platform}: ${actual.toSorted().join(', ')}`);
  const differences = [
    ...actual.filter((name) => !expected.includes(name)).map((name) => `${name} is not in the allow-list`),
    ...expected.filter((name) => !actual.includes(name)).map((name) => `${name} is missing from the app`),
  ];
  for (const difference of differences) {
    console.error(`${platform}: ${difference}`);
    process.exitCode = 1;
  }
}

const appConfigJson = runMobileCommand('expo', ['config', '--type', 'introspect', '--json']);
const { ios, android } = appConfigSchema.parse(JSON.parse(appConfigJson))._internal.modResults;

const iosPermissions = [
  ...Object.keys(ios.infoPlist).filter((key) => IOS_PERMISSION_KEY_PATTERN.test(key)),
  ...Object.keys(ios.entitlements),
];
comparePermissions('ios', iosPermissions, EXPECTED_IOS_PERMISSIONS);

const androidPermissions = mergeAndroidPermissions([android.manifest, ...(await readLibraryManifests())]);
comparePermissions('android', androidPermissions, EXPECTED_ANDROID_PERMISSIONS);
