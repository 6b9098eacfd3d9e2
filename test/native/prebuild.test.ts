import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { XcodeProject } from '@bacons/xcode';
import plist from '@expo/plist';

const PREBUILD_INPUTS = [
  'app.config.ts',
  'package.json',
  'assets',
  'constants',
  'locales',
  'native',
  'plugins',
  'targets',
];
const APP_GROUPS = { 'com.apple.security.application-groups': ['group.app.parkstub'] };
const GOOGLE_KEY = 'test-maps-key';

describe.each([
  { hasCarPlay: false, hasGoogleKey: false },
  { hasCarPlay: false, hasGoogleKey: true },
  { hasCarPlay: true, hasGoogleKey: false },
  { hasCarPlay: true, hasGoogleKey: true },
])(
  'prebuild with CarPlay $hasCarPlay and a Google key $hasGoogleKey',
  ({ hasCarPlay, hasGoogleKey }) => {
    let projectDirectory;
    const readText = (path) => readFileSync(join(projectDirectory, path), 'utf8');
    const readPlist = (path) => plist.parse(readText(path));
    const readInfoPlist = () => readPlist('ios/Parkstub/Info.plist');
    const readAndroidManifest = () => readText('android/app/src/main/AndroidManifest.xml');
    const findTarget = (name) =>
      XcodeProject.open(
        join(projectDirectory, 'ios/Parkstub.xcodeproj/project.pbxproj'),
      ).rootObject.props.targets.find((target) => target.props.name === name);
    const listSourceDirectories = (target) =>
      target.props.fileSystemSynchronizedGroups.map((group) => group.props.path);

    beforeAll(() => {
      projectDirectory = mkdtempSync(join(tmpdir(), 'parkstub-prebuild-'));
      for (const path of PREBUILD_INPUTS)
        cpSync(path, join(projectDirectory, path), { recursive: true });
      symlinkSync(resolve('node_modules'), join(projectDirectory, 'node_modules'));
      const mapsKey = hasGoogleKey ? GOOGLE_KEY : '';
      execFileSync('npx', ['expo', 'prebuild', '--no-install'], {
        cwd: projectDirectory,
        stdio: 'pipe',
        env: {
          ...process.env,
          CI: '1',
          EXPO_OFFLINE: '1',
          PARKSTUB_BUNDLE_ID: '',
          PARKSTUB_CARPLAY: hasCarPlay ? '1' : '',
          PARKSTUB_IOS_MAPS_KEY: mapsKey,
          PARKSTUB_ANDROID_MAPS_KEY: mapsKey,
        },
      });
    });

    afterAll(() => rmSync(projectDirectory, { recursive: true }));

    test('the widget is an iOS 17 extension that the app depends on', () => {
      const widget = findTarget('ParkstubWidget');
      expect(widget.getDefaultBuildSetting('PRODUCT_BUNDLE_IDENTIFIER')).toBe(
        'app.parkstub.widget',
      );
      expect(Number(widget.getDefaultBuildSetting('IPHONEOS_DEPLOYMENT_TARGET'))).toBe(17);
      expect(
        findTarget('Parkstub').props.dependencies.map(({ props }) => props.target.uuid),
      ).toEqual([widget.uuid]);
    });

    test('each target compiles its own source directory', () => {
      expect(['Parkstub', 'ParkstubWidget'].map(findTarget).map(listSourceDirectories)).toEqual([
        ['../native'],
        ['widget'],
      ]);
    });

    test('the shared files also belong to the app', () => {
      const [widgetGroup] = findTarget('ParkstubWidget').props.fileSystemSynchronizedGroups;
      const appException = widgetGroup.props.exceptions.find(
        ({ props }) => props.target.props.name === 'Parkstub',
      );
      expect(appException.props.membershipExceptions).toEqual(
        [
          'Localizable.xcstrings',
          'NativeContract.swift',
          'StatusStore.swift',
          'TicketAttributes.swift',
        ].map((name) => `_shared/${name}`),
      );
    });

    test('the widget has the theme colors', () => {
      const colorNames = ['freeStart', 'paidEnd', 'cappedStart', 'themePrimary', 'islandTint'];
      const isPresent = (name) =>
        existsSync(join(projectDirectory, `targets/widget/Assets.xcassets/${name}.colorset`));
      expect(colorNames.filter(isPresent)).toEqual(colorNames);
    });

    test('the widget has the App Group', () => {
      expect(readPlist('ios/.targets/ParkstubWidget/generated.entitlements')).toEqual(APP_GROUPS);
    });

    test('the app has exactly its entitlements, without push', () => {
      expect(readPlist('ios/Parkstub/Parkstub.entitlements')).toEqual({
        ...APP_GROUPS,
        'com.apple.developer.usernotifications.time-sensitive': true,
        ...(hasCarPlay && { 'com.apple.developer.carplay-parking': true }),
      });
    });

    test("every usage string is the app's own", () => {
      const usageEntries = Object.entries(readInfoPlist()).filter(([key]) =>
        key.endsWith('UsageDescription'),
      );
      expect(Object.fromEntries(usageEntries)).toEqual({
        NSLocationWhenInUseUsageDescription: expect.stringContaining('picks the parking rate'),
        NSLocationAlwaysAndWhenInUseUsageDescription: expect.stringContaining(
          'automation starts parking',
        ),
        NSLocationAlwaysUsageDescription: expect.stringContaining('automation starts parking'),
        NSMotionUsageDescription: expect.stringContaining('does not read motion data'),
      });
    });

    test('Live Activities and device backups are enabled', () => {
      expect(readInfoPlist()).toMatchObject({
        NSSupportsLiveActivities: true,
        RCTAsyncStorageExcludeFromBackup: false,
      });
    });

    test('the scene manifest has the window, and CarPlay only when enabled', () => {
      const carPlayScene = {
        UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).CarPlaySceneDelegate',
      };
      expect(readInfoPlist().UIApplicationSceneManifest).toEqual({
        UIApplicationSupportsMultipleScenes: hasCarPlay,
        UISceneConfigurations: {
          UIWindowSceneSessionRoleApplication: [
            expect.objectContaining({ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }),
          ],
          ...(hasCarPlay && {
            CPTemplateApplicationSceneSessionRoleApplication: [
              expect.objectContaining(carPlayScene),
            ],
          }),
        },
      });
    });

    test('the Google key is present only when set', () => {
      const keyPresence = [
        readInfoPlist().GMSApiKey === GOOGLE_KEY,
        readAndroidManifest().includes(GOOGLE_KEY),
      ];
      expect(keyPresence).toEqual([hasGoogleKey, hasGoogleKey]);
    });

    test('the privacy manifest declares no collection', () => {
      expect(readPlist('ios/Parkstub/PrivacyInfo.xcprivacy')).toMatchObject({
        NSPrivacyTracking: false,
        NSPrivacyCollectedDataTypes: [],
      });
    });

    test('both platforms have the Chinese name', () => {
      expect(readText('ios/Parkstub/Supporting/zh-Hans.lproj/InfoPlist.strings')).toContain(
        '停车票根',
      );
      expect(readText('android/app/src/main/res/values-b+zh+Hans/strings.xml')).toContain(
        '停车票根',
      );
    });

    test('Android declares exact alarms', () => {
      expect(readAndroidManifest()).toContain('android.permission.USE_EXACT_ALARM');
    });

    test("Android's storage limit is raised", () => {
      expect(readText('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=64');
    });
  },
);
