import fs from 'node:fs';
import path from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import { LANGUAGES } from '@/shared/i18n/languages';
import { darkColors, lightColors } from '@/shared/theme/colors';
import { libraryManifests, prebuild } from './nativeProject';

const USED_PERMISSIONS = {
  ACCESS_NETWORK_STATE: 'refreshing when the connection returns',
  INTERNET: 'the four feeds',
  POST_NOTIFICATIONS: 'rate alerts and reminders',
  RECEIVE_BOOT_COMPLETED: 'reminders and the background check, after a restart',
  VIBRATE: 'haptics',
  WAKE_LOCK: 'finishing a background check',
};

const xml = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: (name) => ['uses-permission', 'color'].includes(name),
});

let folder;
const read = (file) => fs.readFileSync(path.join(folder, file), 'utf8');

beforeAll(() => {
  folder = prebuild();
}, 300_000);

afterAll(() => fs.rmSync(folder, { recursive: true }));

describe('Android', () => {
  const main = (file) => read(`android/app/src/main/${file}`);
  const permissionsIn = (manifest) => xml.parse(manifest).manifest['uses-permission'] ?? [];
  const nameOf = (permission) => permission['android:name'].replace('android.permission.', '');
  const color = (values, name) =>
    xml.parse(main(`res/${values}/colors.xml`)).resources.color.find((entry) => entry.name === name)['#text'];

  test('has no cloud backup and no cleartext traffic', () => {
    expect(xml.parse(main('AndroidManifest.xml')).manifest.application).toMatchObject({
      'android:allowBackup': 'false',
      'android:usesCleartextTraffic': 'false',
    });
  });

  test('asks only for the permissions it uses, once the libraries are merged in', () => {
    const declared = [main('AndroidManifest.xml'), ...libraryManifests()].flatMap(permissionsIn);
    const blocked = declared.filter((permission) => permission['tools:node'] === 'remove').map(nameOf);
    const merged = new Set(declared.map(nameOf).filter((name) => !blocked.includes(name)));
    expect([...merged].sort()).toEqual(Object.keys(USED_PERMISSIONS));
  });

  test('has its identifier, its scheme and the six locales', () => {
    expect(read('android/app/build.gradle')).toContain("applicationId 'app.florin.mobile'");
    expect(main('AndroidManifest.xml')).toContain('android:scheme="florin"');
    const { locale } = xml.parse(main('res/xml/locales_config.xml'))['locale-config'];
    expect(locale.map((entry) => entry['android:name'])).toEqual(LANGUAGES);
  });

  test('has the adaptive, monochrome and notification icons', () => {
    expect(main('res/mipmap-anydpi-v26/ic_launcher.xml')).toMatch(/<foreground [^]*<monochrome /);
    expect(main('res/drawable-xxxhdpi/notification_icon.png')).toBe(read('assets/images/notification.png'));
  });

  test("takes the icon's and the splash screen's colours from the theme", () => {
    expect(color('values', 'iconBackground')).toBe(lightColors.brand);
    expect(color('values', 'splashscreen_background')).toBe(lightColors.bg);
    expect(color('values-night', 'splashscreen_background')).toBe(darkColors.bg);
  });
});

describe('iOS', () => {
  const infoPlist = () => read('ios/Florin/Info.plist').replace(/>\s+</g, '><');

  test('allows no cleartext traffic, with no exception', () => {
    expect(infoPlist()).toContain(
      '<key>NSAppTransportSecurity</key><dict><key>NSAllowsArbitraryLoads</key><false/></dict>',
    );
  });

  test('keeps the entries out of iCloud and out of backups', () => {
    expect(read('ios/Florin/Florin.entitlements')).not.toContain('<key>');
    expect(infoPlist()).not.toMatch(/RCTAsyncStorageExcludeFromBackup|UIFileSharingEnabled/);
  });

  test('relies on an AsyncStorage that leaves its folder out of backups unless told otherwise', () => {
    const source = read('node_modules/@react-native-async-storage/async-storage/ios/RNCAsyncStorage.mm');
    expect(source).toMatch(/isExcludedFromBackup == nil\) \{[^}]*isExcludedFromBackup = @YES;/);
  });

  test('asks for no protected resource', () => {
    expect(infoPlist()).not.toContain('UsageDescription');
  });

  test('has its identifier, its scheme and the six locales', () => {
    const locales = LANGUAGES.map((language) => `<string>${language}</string>`).join('');
    expect(read('ios/Florin.xcodeproj/project.pbxproj')).toMatch(
      /BUNDLE_IDENTIFIER = "?app\.florin\.mobile"?;/,
    );
    expect(infoPlist()).toContain('<key>CFBundleURLSchemes</key><array><string>florin</string>');
    expect(infoPlist()).toContain(`<key>CFBundleLocalizations</key><array>${locales}</array>`);
  });
});
