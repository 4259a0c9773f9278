import { expect, test } from 'vitest';
import { parseDevOptions } from './options';

const interfaces = {
  lo: [{ address: '127.0.0.1' }],
  docker0: [{ address: '172.17.0.1' }],
  wlan0: [{ address: 'fe80::1' }, { address: '192.168.1.20' }],
};

test('by default everything is on loopback, on the documented ports', () => {
  expect(parseDevOptions([], interfaces)).toEqual({
    isLan: false,
    publicHost: 'localhost',
    ports: { service: 4000, console: 4001, app: 8081, backOffice: 5173 },
  });
});

test('--port-offset shifts every port', () => {
  const { ports } = parseDevOptions(['--port-offset', '100'], interfaces);

  expect(ports).toEqual({ service: 4100, console: 4101, app: 8181, backOffice: 5273 });
});

test('--lan prefers a home network to a container bridge', () => {
  expect(parseDevOptions(['--lan'], interfaces).publicHost).toBe('192.168.1.20');
});

test('--lan-address overrides the detected address', () => {
  const options = parseDevOptions(['--lan-address', '10.0.0.7'], interfaces);

  expect(options).toMatchObject({ isLan: true, publicHost: '10.0.0.7' });
});

test('--lan without a private address says what to pass', () => {
  expect(() => parseDevOptions(['--lan'], { lo: interfaces.lo })).toThrow('Pass --lan-address');
});

test.each(['--unknown', '--port-offset=many', '--lan-address=laptop'])(
  '%s is refused with the usage',
  (argument) => {
    expect(() => parseDevOptions([argument], interfaces)).toThrow('Usage: npm run dev');
  },
);
