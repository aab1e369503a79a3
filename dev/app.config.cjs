const { createDevelopmentConfig } = require('../config/createAppConfig.cjs');

// Metro serves the dev entry from this directory. The native build starts from ../app.config.cjs.
const config = createDevelopmentConfig();

module.exports = { ...config, platforms: [...config.platforms, 'web'] };
