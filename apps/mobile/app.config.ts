// Adds to app.json what an operator can set, and what needs a reason. docs/phones.md lists the settings.
import type { ConfigContext, ExpoConfig } from 'expo/config';
import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';
import english from './locales/en.json';

/** Expo's template and our libraries ask for these, and the app uses none of them. */
const UNUSED_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SYSTEM_ALERT_WINDOW',
  // Gradle fetches the libraries that bring the rest: Biometric, Install Referrer and ShortcutBadger.
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const ANDROID_9 = '28';

const withManifestLimits: ConfigPlugin<{ plainHttp: boolean }> = (config, { plainHttp }) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:usesCleartextTraffic'] = plainHttp ? 'true' : 'false';
    // Up to Android 9 the picker won't open the camera without this permission, so it can't be blocked.
    for (const { $ } of mod.modResults.manifest['uses-permission'] ?? [])
      if ($['android:name'] === 'android.permission.WRITE_EXTERNAL_STORAGE')
        Object.assign($, { 'android:maxSdkVersion': ANDROID_9 });
    return mod;
  });

export default function configure({ config }: ConfigContext): ExpoConfig {
  const { env } = process;
  const base = config as ExpoConfig;
  const id = env.APP_ID || 'org.example.freegoods';
  const server = env.EXPO_PUBLIC_SERVER_URL ? new URL(env.EXPO_PUBLIC_SERVER_URL) : undefined;
  // Both systems verify a link's host over HTTPS, on the standard port.
  const linkHosts = server?.protocol === 'https:' && !server.port ? [server.hostname] : [];
  return withManifestLimits(
    {
      ...base,
      name: env.APP_NAME || base.name,
      owner: env.EAS_OWNER,
      extra: env.EAS_PROJECT_ID ? { eas: { projectId: env.EAS_PROJECT_ID } } : {},
      ios: {
        ...base.ios,
        bundleIdentifier: id,
        associatedDomains: linkHosts.length > 0 ? linkHosts.map((host) => `applinks:${host}`) : undefined,
        infoPlist: { ...english.ios },
      },
      android: {
        ...base.android,
        package: id,
        googleServicesFile: env.GOOGLE_SERVICES_JSON,
        blockedPermissions: UNUSED_PERMISSIONS,
        intentFilters: linkHosts.map((host) => ({
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: { scheme: 'https', host, pathPrefix: '/app/' },
        })),
      },
    },
    { plainHttp: server?.protocol === 'http:' },
  );
}
