const PHONE_PLATFORMS = ['ios', 'android'];

const phoneProjects = PHONE_PLATFORMS.map((platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src', '<rootDir>/__integration__'],
  testMatch: ['**/*.test.ts?(x)'],
  // Every test starts at 18:00 in Thailand, so none depends on the time of day.
  fakeTimers: { enableGlobally: true, now: Date.parse('2027-01-10T18:00:00+07:00') },
  setupFilesAfterEnv: ['<rootDir>/__integration__/support/setup.ts'],
}));

const toolProject = {
  displayName: 'dev',
  testEnvironment: 'node',
  roots: ['<rootDir>/dev'],
  testMatch: ['**/*.test.ts'],
  transform: { '\\.tsx?$': ['babel-jest', { caller: { name: 'metro', bundler: 'jest', isServer: true } }] },
};

module.exports = { projects: [...phoneProjects, toolProject], testTimeout: 60_000 };
