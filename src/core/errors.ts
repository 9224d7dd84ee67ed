/** An error whose `message` is written for the player and can be displayed unchanged. */
export class UserFacingError extends Error {
  override name = 'UserFacingError';
}
