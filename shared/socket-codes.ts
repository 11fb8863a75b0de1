/** The server closes a socket with this code when its token is revoked. */
export const CLOSE_TOKEN_REVOKED = 4401;
