const { bundle } = require('./bundle');
const { installPackages } = require('./install');

installPackages();
bundle({ services: 'live', platform: 'all', folder: 'dist' });
