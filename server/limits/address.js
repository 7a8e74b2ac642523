import ipaddr from "ipaddr.js";

/** Who an address stands for. One IPv6 subscriber holds a whole /64. */
export function subscriberOf(address) {
  if (!ipaddr.isValid(address)) return address;
  const parsed = ipaddr.process(address);
  return parsed.kind() === "ipv6" ? parsed.parts.slice(0, 4).join(":") : parsed.toString();
}
