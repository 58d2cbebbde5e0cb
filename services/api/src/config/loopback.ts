import ipaddr from 'ipaddr.js';
import { bareHost } from './bare-host';

export function isLoopback(host: string): boolean {
  const bare = bareHost(host);
  return bare === 'localhost' || (ipaddr.isValid(bare) && ipaddr.process(bare).range() === 'loopback');
}
