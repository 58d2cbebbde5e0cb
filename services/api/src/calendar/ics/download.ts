import { lookup } from 'node:dns';
import type { LookupFunction } from 'node:net';
import ipaddr from 'ipaddr.js';
import type { Dispatcher } from 'undici';
import { bareHost } from '../../config/bare-host';
import { FEED_LIMITS, FeedProblem, TOO_LARGE } from './feed-problem';

const MOST_REDIRECTS = 5;
const PRIVATE = 'That address leads to a private network, which this server is not allowed to read.';

export type AddressRule = (ip: string) => boolean;

export const isPublicAddress: AddressRule = (ip) => {
  const address = ipaddr.process(ip);
  // Only 2000::/3 is routed on the internet; the rest of IPv6 is reserved, or wraps an IPv4 address.
  const isRouted = address instanceof ipaddr.IPv4 || address.match(ipaddr.IPv6.parseCIDR('2000::/3'));
  return isRouted && address.range() === 'unicast';
};

/** A look-up that the connection itself uses, so a name cannot change its answer after the check. */
export function guardedLookup(allows: AddressRule, resolve = lookup): LookupFunction {
  return (host, options, done) =>
    resolve(host, { ...options, all: true }, (error, addresses) => {
      if (error) return done(error, []);
      if (!addresses.every(({ address }) => allows(address))) return done(new FeedProblem(PRIVATE), []);
      if (options.all) return done(null, addresses);
      return done(null, addresses[0]?.address ?? '', addresses[0]?.family);
    });
}

/** An address written as a number is never looked up, so it is checked here. */
export function checkTarget({ protocol, hostname }: URL, allows: AddressRule): void {
  if (!/^https?:$/.test(protocol)) throw new FeedProblem('The address does not lead to a web server.');
  const host = bareHost(hostname);
  if (ipaddr.isValid(host) && !allows(host)) throw new FeedProblem(PRIVATE);
}

async function bounded(body: AsyncIterable<Uint8Array>): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of body) {
    if ((size += chunk.length) > FEED_LIMITS.bytes) throw new FeedProblem(TOO_LARGE);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

async function follow(address: string, allows: AddressRule, dispatcher: Dispatcher): Promise<Buffer> {
  const { fetch } = await import('undici');
  const signal = AbortSignal.timeout(FEED_LIMITS.ms);
  let url = new URL(address);
  if (url.username)
    throw new FeedProblem("Use the calendar's secret address, not one with a password in it.");
  for (let hop = 0; hop <= MOST_REDIRECTS; hop++) {
    checkTarget(url, allows);
    const { ok, status, headers, body } = await fetch(url, { dispatcher, signal, redirect: 'manual' });
    if (ok && body) return bounded(body as AsyncIterable<Uint8Array>);
    await body?.cancel();
    const next = status >= 300 && status < 400 && headers.get('location');
    const advice = status < 500 ? ' The address may have been reset: copy it again.' : '';
    if (!next) throw new FeedProblem(`The calendar's server answered with error ${status}.${advice}`);
    url = new URL(next, url);
  }
  throw new FeedProblem('The address redirects too many times.');
}

/** A calendar's bytes. Every failure is a `FeedProblem`. */
export async function download(address: string, allows: AddressRule): Promise<Buffer> {
  const { Agent } = await import('undici');
  const agent = new Agent({ connect: { lookup: guardedLookup(allows) } });
  try {
    return await follow(address, allows, agent);
  } catch (error) {
    const { name, cause } = error as Error;
    if (error instanceof FeedProblem) throw error;
    if (cause instanceof FeedProblem) throw cause;
    const what = name === 'TimeoutError' ? 'did not answer within 20 seconds' : 'could not be reached';
    throw new FeedProblem(`The calendar's server ${what}.`);
  } finally {
    await agent.destroy();
  }
}
