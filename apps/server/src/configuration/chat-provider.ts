import ipaddr from 'ipaddr.js';

const PRIVATE_ADDRESS_RANGES = ['loopback', 'private', 'uniqueLocal'];
/** A single label, such as a container name, or a domain that public DNS never delegates. */
const PRIVATE_HOSTNAME_PATTERN = /^[^.]+$|\.(localhost|local|internal|home\.arpa)$/;

/** Returns the host of `baseUrl` as the name of a third party, or null if it is on the operator's network. */
export function getThirdPartyHost(baseUrl: string): string | null {
  const host = new URL(baseUrl).hostname.replace(/^\[|\]$/g, '');
  const isPrivate = ipaddr.isValid(host)
    ? PRIVATE_ADDRESS_RANGES.includes(ipaddr.process(host).range())
    : PRIVATE_HOSTNAME_PATTERN.test(host);
  return isPrivate ? null : host;
}
