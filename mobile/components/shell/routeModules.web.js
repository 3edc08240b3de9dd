export const routeModules = require.context('../../app', true, /\.jsx$/);
