import type { NetworkInterfaceInfo } from 'node:os';

import { findChromium } from '../chromium';
import { getDatabaseUrl, replaceDatabaseName } from '../database';
import { findNetworkAddress } from '../network';

function createAddress(address: string, internal = false): NetworkInterfaceInfo {
  return { address, internal, family: 'IPv4', netmask: '', mac: '', cidr: null };
}

describe('getDatabaseUrl', () => {
  it('returns DATABASE_URL', () => {
    expect(getDatabaseUrl({ DATABASE_URL: 'postgres://user@localhost/roads' })).toBe('postgres://user@localhost/roads');
  });

  it('defaults to kilopost_dev through a socket when DATABASE_URL is empty', () => {
    expect(getDatabaseUrl({ DATABASE_URL: '' })).toMatch(/^postgresql:\/\/\/kilopost_dev\?host=\/.+&user=.+/);
  });

  it('rejects another scheme without repeating the password', () => {
    expect(() => getDatabaseUrl({ DATABASE_URL: 'mysql://user:secret@localhost/roads' })).toThrow(
      /^(?!.*secret)DATABASE_URL must/,
    );
  });
});

describe('replaceDatabaseName', () => {
  it.each([
    ['postgres://user:pw@localhost:5432/old?sslmode=disable', 'postgres://user:pw@localhost:5432/new?sslmode=disable'],
    ['postgresql://user@/old?host=/var/run/postgresql', 'postgresql://user@/new?host=/var/run/postgresql'],
    ['postgres://localhost', 'postgres://localhost/new'],
  ])('rewrites %s', (url, expected) => {
    expect(replaceDatabaseName(url, 'new')).toBe(expected);
  });
});

describe('findNetworkAddress', () => {
  const lo = [createAddress('127.0.0.1', true)];

  it('skips loopback and container bridges', () => {
    const interfaces = { lo, docker0: [createAddress('172.17.0.1')], wlan0: [createAddress('192.168.1.20')] };
    expect(findNetworkAddress(interfaces)).toBe('192.168.1.20');
  });

  it('falls back to loopback without a network', () => {
    expect(findNetworkAddress({ lo })).toBe('127.0.0.1');
  });
});

describe('findChromium', () => {
  it('prefers CHROMIUM_PATH', () => {
    expect(findChromium({ CHROMIUM_PATH: process.execPath, PATH: process.env.PATH })).toBe(process.execPath);
  });

  it('rejects a CHROMIUM_PATH that names no file', () => {
    expect(() => findChromium({ CHROMIUM_PATH: '/missing/chromium' })).toThrow('CHROMIUM_PATH must name a file');
  });
});
