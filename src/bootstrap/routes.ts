/** In its own module because `require.context` exists only in Metro, so Jest has to replace it. */
export const routes = require.context('../../app');
