// On a phone the router reads the routes itself.
export const routeModules = null;
