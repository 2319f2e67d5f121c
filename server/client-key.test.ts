import { clientKey } from './client-key';

test.each([
  [0, '192.0.2.1', '127.0.0.1'],
  [1, '192.0.2.9, 192.0.2.1', '192.0.2.1'],
  [2, '192.0.2.9, 192.0.2.1, 198.51.100.1', '192.0.2.1'],
  [2, '192.0.2.1', '127.0.0.1'],
  [1, 'unknown', '127.0.0.1'],
  [1, '::ffff:192.0.2.1', '192.0.2.1'],
  [1, '2001:db8:0:1::5', '20010db800000001/64'],
  [1, '2001:DB8:0:1:a:b:c:d', '20010db800000001/64'],
])('behind %i proxies, "%s" counts as %s', (proxies, forwardedFor, key) => {
  expect(clientKey('127.0.0.1', forwardedFor, proxies)).toBe(key);
});
