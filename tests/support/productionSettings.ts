/** Complete, valid settings for a deployment that does not exist. */
export const SERVER_ENVIRONMENT = {
  HASH_SECRET: 'x'.repeat(32),
  LINK_ORIGIN: 'https://nearly.example',
  APP_ID: 'app.nearly.mobile',
  APPLE_TEAM_ID: 'TEAM123456',
  APP_STORE_URL: 'https://store.example/nearly',
  ANDROID_CERT_FINGERPRINTS: Array(32).fill('AB').join(':'),
  SUPPORT_EMAIL: 'support@nearly.example',
  SMS_GATEWAY_URL: 'https://gateway.example/sms',
  SMS_GATEWAY_SECRET: 'sms-secret',
  PUSH_GATEWAY_URL: 'https://gateway.example/push',
  PUSH_GATEWAY_SECRET: 'push-secret',
};

export const APP_ENVIRONMENT = {
  FIREBASE_PROJECT_ID: 'demo-release',
  FIREBASE_API_KEY: 'api-key',
  FIREBASE_APP_ID: 'app-id',
  LINK_ORIGIN: 'https://nearly.example',
};
