const { bundle } = require('./bundle');
const { installPackages } = require('./install');

installPackages();
bundle({ services: 'live', platforms: ['all'], folder: 'dist' });
