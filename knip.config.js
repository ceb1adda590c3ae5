module.exports = {
  workspaces: {
    '.': {
      entry: [
        'bench/benchmarks/*.ts',
        'dev/{main.tsx,vite.config.mts}',
        '**/*.test.{ts,tsx}',
        // Started by path, in a child process or on Hermes.
        'bench/support/{measureExcelImport,measureGroundLookup,pollingBaselineServer}.ts',
        'scripts/hermes/*.js',
        'scripts/prepare-release/main.ts',
        'test/hermes/programs/*.ts',
        'test/support/countGpsRenders.ts',
      ],
      project: ['{bench,contracts,dev,scripts,src,test}/**/*.{js,ts,tsx}'],
      jest: { config: ['jest.config.js', 'test/**/*.config.js'] },
    },
    backend: { entry: ['**/*.test.ts'] },
  },
};
