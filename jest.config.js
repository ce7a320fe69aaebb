// Packages that are published as ES modules or untranspiled source.
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@?firebase',
  'p-timeout',
  'd3-',
  'internmap',
  'kdbush',
  'geokdbush',
  'tinyqueue',
  'flatqueue',
  'polylabel',
  'pbf',
  'geojson-vt',
  'osm-pbf-parser-node',
  's2-pmtiles',
  '@mapbox',
];

const transformIgnorePatterns = [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`];

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/app'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setUpPhoneTests.ts'],
    transform: {
      '\\.mjs$': 'babel-jest',
      '\\.pmtiles$': 'jest-expo/src/preset/assetFileTransformer.js',
    },
    transformIgnorePatterns,
  };
}

module.exports = {
  // The first test of a run also waits for React Native to be transformed.
  testTimeout: 600_000,
  projects: [
    {
      displayName: 'node',
      roots: ['domain', 'functions/src', 'map-page', 'region'].map((root) => `<rootDir>/${root}`),
      transform: { '\\.(m?js|ts)$': 'babel-jest' },
      transformIgnorePatterns,
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
