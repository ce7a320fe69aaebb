import { mergeByPhone } from './group';
import { normalizePhoneNumber } from './phoneNumber';

test.each([
  ['(202) 555-0143', 'US', '+12025550143'],
  ['202.555.0143', 'US', '+12025550143'],
  ['1 202 555 0143', 'US', '+12025550143'],
  ['+1 202-555-0143', 'US', '+12025550143'],
  ['tel:+1-202-555-0143;ext=12', 'US', '+12025550143'],
  ['001 202 555 0143', 'GB', '+12025550143'],
  ['0491 570 006', 'AU', '+61491570006'],
  ['+61 (0)491 570 006', 'US', '+61491570006'],
] as const)('normalizes %s for a user in %s', (input, country, phone) => {
  expect(normalizePhoneNumber(input, country)).toEqual({ isValid: true, phone });
});

test.each([
  ['no-break spaces', '+1\u00A0202\u202F555\u00A00143'],
  ['direction marks', '\u202A+1 202\u200E 555\u20110143\u202C'],
  ['Arabic-Indic digits', '+١ ٢٠٢ ٥٥٥ ٠١٤٣'],
  ['Persian digits', '۲۰۲۵۵۵۰۱۴۳'],
  ['Devanagari digits', '२०२ ५५५ ०१४३'],
  ['Thai digits', '๒๐๒๕๕๕๐๑๔๓'],
  ['full-width characters', '＋１（２０２）５５５－０１４３'],
])('reads a number with %s like the plain number', (_description, input) => {
  expect(normalizePhoneNumber(input, 'US')).toEqual({ isValid: true, phone: '+12025550143' });
});

test.each([
  ['123', 'phone-too-short'],
  ['555-0143', 'phone-too-short'],
  ['*611', 'phone-too-short'],
  ['202 555 0143 999', 'phone-too-long'],
  ['+999 123 4567', 'phone-country-unknown'],
  ['+1 900 555 0143', 'phone-premium-rate'],
  ['+881 6 1234 5678', 'phone-premium-rate'],
  ['(000) 555-0143', 'phone-invalid'],
  ['', 'phone-invalid'],
])('refuses "%s" as %s', (input, reason) => {
  expect(normalizePhoneNumber(input, 'US')).toEqual({ isValid: false, reason });
});

test('merging duplicates keeps the entry that has a label', () => {
  const phone = '+12025550143';

  expect(mergeByPhone([{ phone }, { phone, label: 'Ana' }, { phone }])).toEqual([
    { phone, label: 'Ana' },
  ]);
});
