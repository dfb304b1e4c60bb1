/** In a module of its own because `require.context` exists only in Metro. */
export const routeContext = require.context('../app');
