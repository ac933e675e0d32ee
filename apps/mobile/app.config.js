const firebaseFiles = require('./firebase-files');
const { version } = require('./package.json');

const CHARCOAL = '#1D1D1D';
const appId = process.env.APP_ID ?? 'com.example.shotanalysis';
const usesPlainHttp = /^\s*http:/i.test(process.env.EXPO_PUBLIC_API_URL ?? '');

const permissionTexts = {
  cameraPermission: 'The camera records the shot that you want scored.',
  photosPermission: 'Your library is opened so that you can choose a video of your shot.',
  // iOS stops an app that records video without this text.
  microphonePermission: 'The camera needs the microphone to record video. The server keeps no sound.',
};

const splash = {
  image: './assets/icons/splash-light.png',
  imageWidth: 180,
  backgroundColor: '#FFFFFF',
  dark: { image: './assets/icons/mark.png', backgroundColor: CHARCOAL },
};

// Firebase's pods need frameworks, and static ones cannot come through Swift Package Manager.
const firebasePlugins = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
];
const firebaseBuild = { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } };

module.exports = {
  name: 'Shot Analysis',
  slug: 'shot-analysis',
  scheme: 'shotanalysis',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/icon.png',
  ios: {
    bundleIdentifier: appId,
    googleServicesFile: firebaseFiles?.ios,
    infoPlist: { NSLocalNetworkUsageDescription: 'The app connects to its server, which may be on this network.' },
  },
  android: {
    package: appId,
    googleServicesFile: firebaseFiles?.android,
    // Cached results and the training log stay out of cloud backups.
    allowBackup: false,
    // Android records through the system's camera app, which has its own microphone permission. Drawing over other
    // apps is asked for by Expo's template alone.
    blockedPermissions: ['android.permission.RECORD_AUDIO', 'android.permission.SYSTEM_ALERT_WINDOW'],
    adaptiveIcon: {
      foregroundImage: './assets/icons/mark.png',
      monochromeImage: './assets/icons/mark.png',
      backgroundColor: CHARCOAL,
    },
  },
  web: { output: 'single', favicon: './assets/icons/favicon.png' },
  plugins: [
    'expo-router',
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-image-picker', permissionTexts],
    ['expo-splash-screen', splash],
    [
      'expo-build-properties',
      { android: { usesCleartextTraffic: usesPlainHttp }, ...(firebaseFiles && firebaseBuild) },
    ],
    ...(firebaseFiles ? firebasePlugins : []),
  ],
  extra: { crashReports: firebaseFiles !== null },
  experiments: { typedRoutes: true, baseUrl: '/app' },
};
