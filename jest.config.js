export default {
    maxWorkers: 3,
    testTimeout: 120_000,
    projects: ['ios', 'android'].map((platform) => ({
        displayName: platform,
        preset: `jest-expo/${platform}`,
        testMatch: ['<rootDir>/test/native/**/*.test.js'],
        resolver: 'react-native-worklets/jest/resolver.js',
        globalSetup: '<rootDir>/test/native/support/generate-stream.cjs',
        setupFiles: ['react-native-gesture-handler/jestSetup.js'],
        setupFilesAfterEnv: ['<rootDir>/test/native/support/native-modules.js'],
    })),
}
