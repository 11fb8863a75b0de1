/** React Native's WebSocket takes headers, which the DOM's types do not know. */
const PhoneSocket = WebSocket as unknown as new (
  url: string,
  protocols: null,
  options: { headers: Record<string, string> },
) => WebSocket;

export const openSocket = (url: string, token: string): WebSocket =>
  new PhoneSocket(url, null, { headers: { authorization: `Bearer ${token}` } });
