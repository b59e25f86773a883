import type { Request } from "express";
import ipaddr from "ipaddr.js";

const NETWORK_BYTES = 8;

/** What limits count by. One IPv6 subscriber holds a whole /64, so that is one client. */
export function fromClient({ ip = "" }: Request): { clientAddress: string } {
  if (!ip.includes(":") || !ipaddr.isValid(ip)) return { clientAddress: ip };
  return { clientAddress: ipaddr.process(ip).toByteArray().slice(0, NETWORK_BYTES).join(".") };
}
