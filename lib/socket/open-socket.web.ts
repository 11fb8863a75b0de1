/** A browser cannot set a header, so the token travels as a subprotocol. */
export const openSocket = (url: string, token: string): WebSocket =>
  new WebSocket(url, ["bearer", token]);
