import { isIPv4 } from 'node:net';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { getPorts, type Ports } from './ports';
import { SetupError } from './setup-error';

export interface DevOptions {
  ports: Ports;
  isLan: boolean;
  /** The host in the URLs of the service and of the phone bundle. */
  publicHost: string;
}

const USAGE =
  'Usage: npm run dev -- [--lan] [--lan-address <IPv4 address>] [--port-offset <0-9999>]';

// Home routers come first, since container bridges and VPNs tend to use the other ranges.
const PRIVATE_RANGES = [/^192\.168\./, /^10\./, /^172\.(1[6-9]|2\d|3[01])\./];

export function parseDevOptions(args: string[], interfaces = networkInterfaces()): DevOptions {
  const { lan, 'lan-address': lanAddress, 'port-offset': portOffset = '0' } = parseFlags(args);
  if (!/^\d{1,4}$/.test(portOffset)) {
    throw new SetupError(`Invalid --port-offset "${portOffset}".\n${USAGE}`);
  }
  if (lanAddress !== undefined && !isIPv4(lanAddress)) {
    throw new SetupError(`Invalid --lan-address "${lanAddress}".\n${USAGE}`);
  }
  const isLan = lan === true || lanAddress !== undefined;
  const publicHost = isLan ? (lanAddress ?? findLanAddress(interfaces)) : 'localhost';
  return { ports: getPorts(Number(portOffset)), isLan, publicHost };
}

export function isLoopbackHost(host: string): boolean {
  return host === 'localhost' || host === '[::1]' || (isIPv4(host) && host.startsWith('127.'));
}

function parseFlags(args: string[]): {
  lan?: boolean;
  'lan-address'?: string;
  'port-offset'?: string;
} {
  const options = {
    lan: { type: 'boolean' },
    'lan-address': { type: 'string' },
    'port-offset': { type: 'string' },
  } as const;
  try {
    return parseArgs({ args, options }).values;
  } catch {
    throw new SetupError(`Invalid arguments "${args.join(' ')}".\n${USAGE}`);
  }
}

function findLanAddress(interfaces: ReturnType<typeof networkInterfaces>): string {
  const addresses = Object.values(interfaces)
    .flatMap((assignments) => assignments ?? [])
    .map(({ address }) => address);
  const [lanAddress] = PRIVATE_RANGES.flatMap((range) =>
    addresses.filter((address) => range.test(address)),
  );
  if (!lanAddress) {
    throw new SetupError(
      `This computer has no private IPv4 address. Pass --lan-address.\n${USAGE}`,
    );
  }
  return lanAddress;
}
