const { run } = require('./run');

/**
 * Exports production bundles, with source maps so that a test can see what went into them.
 * @param {{ services: 'live' | 'standin', platforms: string[], folder: string, project?: string }} options
 */
function bundle({ services, platforms, folder, project = '.' }) {
  const flags = [...platforms.flatMap((platform) => ['--platform', platform]), '--source-maps', 'true'];
  // The Hermes compiler ships no binary for Linux on Arm.
  if (process.platform === 'linux' && process.arch === 'arm64') flags.push('--no-bytecode');
  run('npx', ['expo', 'export', '--output-dir', folder, ...flags, project], { FLORIN_SERVICES: services });
}

module.exports = { bundle };
