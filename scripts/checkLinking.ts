import assert from 'node:assert/strict';
import {existsSync, readdirSync, rmSync} from 'node:fs';
import {dependencies} from '../package.json';
import {OUTPUT, reactNative} from './reactNative';

const ANDROID_ONLY = ['react-native-vision-camera-barcode-scanner'];

type Linked = Record<string, {platforms: Record<string, object | null>}>;

const linked: Linked = JSON.parse(reactNative('config')).dependencies;
const withNativeCode = Object.keys(dependencies).filter(name =>
  existsSync(`node_modules/${name}/android`),
);
for (const name of withNativeCode) {
  const {android, ios} = linked[name]?.platforms ?? {};
  assert.ok(android, `${name} is not linked for Android.`);
  assert.equal(
    !ios,
    ANDROID_ONLY.includes(name),
    `${name} is linked wrongly for iOS.`,
  );
}

const outputPath = `${OUTPUT}/codegen`;
rmSync(outputPath, {recursive: true, force: true});
reactNative('codegen', {platform: 'all', outputPath});
assert.ok(
  readdirSync(outputPath, {recursive: true, encoding: 'utf8'}).some(file =>
    file.endsWith('NativeKeepAliveAndroidSpec.java'),
  ),
  'Codegen wrote no base class for KeepAliveModule.kt.',
);

console.log(
  `${withNativeCode.length} native libraries link, and codegen runs.`,
);
