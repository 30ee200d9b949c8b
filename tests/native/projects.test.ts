import {existsSync, readFileSync, readdirSync} from 'node:fs';
import {version} from '../../package.json';
import {TYPE} from '../../src/constant/tokens';

const read = (file: string) => readFileSync(file, 'utf8');
const infoPlist = read('ios/Porchlight/Info.plist');

test('iOS has the version in package.json, which Android reads itself', () => {
  expect(read('ios/Config.xcconfig')).toContain(
    `MARKETING_VERSION = ${version}\n`,
  );
});

test('every typeface in the theme is in assets/fonts, and copied and declared for iOS', () => {
  const files = Object.values(TYPE)
    .filter(style => style !== TYPE.mono)
    .map(style => `${style.fontFamily}.ttf`);
  for (const file of files) {
    expect(readdirSync('assets/fonts')).toContain(file);
    expect(infoPlist).toContain(`<string>${file}</string>`);
    expect(read('ios/Porchlight.xcodeproj/project.pbxproj')).toContain(
      `${file} in Resources`,
    );
  }
});

test.each(['en', 'es'])('every iOS permission text exists in %s', language => {
  const keys = (text: string) => text.match(/\w+UsageDescription\b/g);
  expect(
    keys(read(`ios/Porchlight/${language}.lproj/InfoPlist.strings`)),
  ).toEqual(keys(infoPlist));
});

test.each([
  'ios/Porchlight/AppDelegate.swift',
  'android/app/src/main/java/com/porchlight/driver/MainApplication.kt',
])('%s starts debug builds from a file that exists', file => {
  const [, entry] = read(file).match(/"(dev\/[\w/]+)"/) ?? [];
  expect(existsSync(`${entry}.tsx`)).toBe(true);
});
