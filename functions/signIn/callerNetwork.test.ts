import {callerNetwork} from './callerNetwork';

test.each([
  ['the address that the front end saw', '203.0.113.7', 1, '203.0.113.7'],
  [
    'not one that the caller made up',
    '198.51.100.1, 203.0.113.7',
    1,
    '203.0.113.7',
  ],
  [
    'found behind a load balancer',
    '198.51.100.1, 203.0.113.7, 192.0.2.1',
    2,
    '203.0.113.7',
  ],
  ['the same when written as IPv6', '::ffff:203.0.113.7', 1, '203.0.113.7'],
  [
    "an IPv6 subscriber's whole range",
    '2001:db8:1:2:aaaa::5',
    1,
    '2001:db8:1:2::',
  ],
  ['shared by all who have no address', undefined, 1, 'unknown'],
])("a caller's network is %s", (_, forwarded, proxies, network) => {
  const connection = {
    headers: {'x-forwarded-for': forwarded},
    socket: {remoteAddress: '192.0.2.9'},
  };
  expect(callerNetwork(connection, proxies)).toBe(network);
});
