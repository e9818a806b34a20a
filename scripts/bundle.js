const { run } = require('./run');

/**
 * Exports production bundles, with source maps so that a test can see what went into them.
 * @param {{ services: 'live' | 'standin', platform: 'all' | 'web', folder: string }} options
 */
function bundle({ services, platform, folder }) {
  // The Hermes compiler ships no binary for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  run(
    'npx',
    ['expo', 'export', '--platform', platform, '--output-dir', folder, '--source-maps', ...bytecode],
    {
      FLORIN_SERVICES: services,
    },
  );
}

module.exports = { bundle };
