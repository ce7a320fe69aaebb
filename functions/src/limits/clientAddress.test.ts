import { getClientAddress } from './clientAddress';

test('ignores the entries that the client supplied', () => {
  expect(getClientAddress('198.51.100.1, 203.0.113.7')).toBe('203.0.113.7');
});

test('treats an IPv6 /56 as one client', () => {
  expect(getClientAddress('2001:db8:0:1::1')).toBe(getClientAddress('2001:db8:0:ff::2'));
});

test('tells two IPv6 /56 networks apart', () => {
  expect(getClientAddress('2001:db8:0:1::1')).not.toBe(getClientAddress('2001:db8:0:100::1'));
});

test('reads an IPv4-mapped address as IPv4', () => {
  expect(getClientAddress('::ffff:203.0.113.7')).toBe('203.0.113.7');
});
