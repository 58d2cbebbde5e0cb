/** A URL writes an IPv6 address in brackets, which sockets and parsers do not take. */
export function bareHost(host: string): string {
  return host.replace(/^\[|\]$/g, '');
}
