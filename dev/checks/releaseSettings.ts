/** The environment of a release build, with invented values. `.env` is ignored, so every machine checks the same. */
export const RELEASE_SETTINGS = {
  NODE_ENV: 'production',
  EXPO_OFFLINE: '1',
  EXPO_NO_DOTENV: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_PUBLIC_API_URL: 'https://api.kilopost.example',
  GOOGLE_MAPS_ANDROID_API_KEY: 'android-maps-key',
  GOOGLE_MAPS_IOS_API_KEY: 'ios-maps-key',
  BUILD_NUMBER: '7',
};
