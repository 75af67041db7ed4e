import { lookup } from 'node:dns/promises'
import ipaddr from 'ipaddr.js'
import { Refusal } from '@domain/core/refusal'

/** Decides where the server may connect on behalf of a business. */
export interface HostPolicy {
  resolveHost(host: string): Promise<string[]>
  isAllowedAddress(address: string): boolean
}

export function isPublicAddress(address: string): boolean {
  const parsedAddress = ipaddr.process(address)
  const isGlobalScope =
    parsedAddress.kind() === 'ipv4' || parsedAddress.match(ipaddr.parseCIDR('2000::/3'))
  return isGlobalScope && parsedAddress.range() === 'unicast'
}

export const publicHostPolicy: HostPolicy = {
  resolveHost: async (host) => (await lookup(host, { all: true })).map(({ address }) => address),
  isAllowedAddress: isPublicAddress,
}

/**
 * Resolves `host` once and returns an IP address that `policy` allows. Connect to that address, and
 * use `host` only as the TLS server name: a second lookup could give another answer. The refusal's
 * code is `not-found` if the lookup failed, which may be temporary.
 */
export async function resolveAllowedAddress(policy: HostPolicy, host: string): Promise<string> {
  const addresses = await policy.resolveHost(host).catch(() => [])
  // Cloud Functions has no IPv6 route by default.
  const address = addresses.find((candidate) => ipaddr.IPv4.isIPv4(candidate)) ?? addresses[0]
  if (address === undefined) {
    throw new Refusal('not-found', `The server ${host} could not be found. Check its name.`)
  }
  if (!addresses.every((candidate) => policy.isAllowedAddress(candidate))) {
    throw new Refusal('invalid-argument', `${host} is not a public internet address.`)
  }
  return address
}

/** Refuses plain HTTP, except to a loopback address that `policy` allows. It makes no request. */
export function requireAllowedScheme(policy: HostPolicy, url: string): void {
  const { protocol, hostname } = new URL(url)
  const isLoopback = ['127.0.0.1', '[::1]', 'localhost'].includes(hostname)
  if (protocol === 'https:' || (isLoopback && policy.isAllowedAddress('127.0.0.1'))) return
  throw new Refusal('invalid-argument', 'Enter an address that starts with https://')
}
