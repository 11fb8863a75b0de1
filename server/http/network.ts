import { isIPv4 } from "node:net";
import type { Request } from "express";
import ipaddr from "ipaddr.js";

/** Whom a request is counted against. One IPv6 subscriber has a whole /64, and some proxies add the client's port. */
export function networkOf({ ip = "" }: Request): string {
  const host = ip.replace(/^([\d.]+):\d+$|^\[(.+)\](?::\d+)?$/, "$1$2");
  if (isIPv4(host) || !ipaddr.isValid(host)) return host;
  return ipaddr.process(host).toByteArray().slice(0, 8).join(".");
}
