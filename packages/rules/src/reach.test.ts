import { expect, test } from 'vitest';
import { reachOf } from './reach';

const HOSTS = {
  machine: '127.0.0.1:3000 127.1 LOCALHOST localhost. door.localhost [::1]:3000 0.0.0.0',
  wifi: '192.168.1.20:3000 10.0.0.7 172.16.0.1 172.31.9.9 169.254.3.4 100.64.0.1 [fd12::1] [fe80::1] laptop laptop.local door.home.arpa',
  public:
    'door.example.com 127.0.0.1.example.com localhost.example.com 10.example.com 172.32.0.1 100.128.0.1 203.0.113.9 [2001:db8::1] [fd::1]',
};

test.each(Object.entries(HOSTS))('addresses whose reach is %s', (reach, hosts) => {
  for (const host of hosts.split(' ')) expect(reachOf(`http://${host}/j/ABC123`), host).toBe(reach);
});
