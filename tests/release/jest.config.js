module.exports = { rootDir: '../..', roots: [__dirname], maxWorkers: 1, testTimeout: 1_800_000 };
