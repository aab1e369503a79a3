const { createAppConfig } = require('../config/createAppConfig.cjs');

const config = createAppConfig({ name: 'Afterword Dev', identifier: 'app.afterword.dev' });

module.exports = { ...config, platforms: [...config.platforms, 'web'] };
