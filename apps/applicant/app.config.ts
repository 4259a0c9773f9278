import type { ExpoConfig } from 'expo/config';
import { withAndroidManifest } from 'expo/config-plugins';

const ACCENT_COLOR = '#6E1423';
const STORAGE_PERMISSION = 'android.permission.WRITE_EXTERNAL_STORAGE';

const applicationId = process.env.APP_ID ?? 'org.example.registrovoto';

// Links in the service's e-mails open the app. Both platforms verify them over HTTPS only.
const serviceUrl = process.env.EXPO_PUBLIC_SERVICE_URL;
const linkHosts = serviceUrl?.startsWith('https://') ? [new URL(serviceUrl).hostname] : [];

const names = { es: 'Registro para votar', en: 'Voter Registration' };
const permissionReasons = {
  es: {
    NSCameraUsageDescription: 'Para tomar fotos de su credencial, sus documentos y su firma.',
    NSPhotoLibraryUsageDescription: 'Para adjuntar a su solicitud solo las fotos que usted elija.',
    NSLocationWhenInUseUsageDescription: 'Para llenar el país y la ciudad de su domicilio.',
  },
  en: {
    NSCameraUsageDescription: 'To photograph your voter card, your documents and your signature.',
    NSPhotoLibraryUsageDescription: 'To attach to your request only the photos that you choose.',
    NSLocationWhenInUseUsageDescription: 'To fill in the country and city of your address.',
  },
};

const config: ExpoConfig = {
  name: names.es,
  slug: 'registro-voto',
  version: '1.0.0',
  scheme: 'registrovoto',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  locales: {
    es: {
      ios: { CFBundleDisplayName: names.es, ...permissionReasons.es },
      android: { app_name: names.es },
    },
    en: {
      ios: { CFBundleDisplayName: names.en, ...permissionReasons.en },
      android: { app_name: names.en },
    },
  },
  ios: {
    bundleIdentifier: applicationId,
    supportsTablet: true,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    infoPlist: {
      ...permissionReasons.es,
      CFBundleDevelopmentRegion: 'es',
      CFBundleAllowMixedLocalizations: true,
      NSLocationDefaultAccuracyReduced: true,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: applicationId,
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    // The sealing key cannot leave the device, so restored data would be unreadable.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: ACCENT_COLOR,
    },
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: { scheme: 'https', host, pathPrefix: '/app/requests/' },
    })),
    blockedPermissions: [
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { output: 'single', lang: 'es', favicon: './assets/favicon.png' },
  plugins: [
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-localization', { supportedLocales: ['es', 'en'] }],
    [
      'expo-location',
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: ACCENT_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 160,
        backgroundColor: '#FFFFFF',
        dark: { image: './assets/splash-dark.png', backgroundColor: '#151313' },
      },
    ],
  ],
  experiments: { baseUrl: process.env.APP_BASE_URL },
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
};

// expo-image-picker opens the camera on Android 9 and earlier only with the storage permission.
export default withAndroidManifest(config, (mod) => {
  for (const { $: attributes } of mod.modResults.manifest['uses-permission'] ?? []) {
    if (attributes['android:name'] !== STORAGE_PERMISSION) continue;
    Object.assign(attributes, {
      'android:maxSdkVersion': '28',
      'tools:replace': 'android:maxSdkVersion',
    });
  }
  return mod;
});
