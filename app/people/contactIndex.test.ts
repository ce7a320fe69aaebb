import { getContactNumbers, indexContacts, searchContacts } from './contactIndex';

function createContact(name: string, numberByLabel: Record<string, string>) {
  return {
    id: name,
    name,
    phoneNumbers: Object.entries(numberByLabel).map(([label, number]) => ({ label, number })),
  };
}

test('a contact without a number is hidden', () => {
  expect(
    indexContacts([createContact('Email Only', {}), createContact('Blank', { home: '' })]),
  ).toEqual([]);
});

test('of three numbers, the mobile one comes first', () => {
  const contact = createContact('Alex', {
    work: '(202) 555-0161',
    home: '202.555.0162',
    '_$!<Mobile>!$_': '+1 202-555-0163',
  });

  expect(getContactNumbers(contact, 'US')).toEqual([
    { phone: '+12025550163', label: 'Mobile' },
    { phone: '+12025550161', label: 'work' },
    { phone: '+12025550162', label: 'home' },
  ]);
});

test.each([
  ['a duplicate', '+12025550161'],
  ['an invalid', '*611'],
])('%s number is omitted', (_description, number) => {
  const contact = createContact('Alex', { work: '(202) 555-0161', other: number });

  expect(getContactNumbers(contact, 'US')).toHaveLength(1);
});

test.each([
  ['Søren', 'soren'],
  ['أحمد', 'احمد'],
])('%s is found by its plain spelling %s', (name, query) => {
  const contacts = indexContacts([createContact(name, { home: '2025550161' })]);

  expect(searchContacts(contacts, query)).toHaveLength(1);
});

test.each(['ines', 'GARCÍA ines', '555-0162'])('the query "%s" finds only Inés García', (query) => {
  const contacts = indexContacts([
    createContact('Hugo Berg', { home: '2025550161' }),
    createContact('Inés García', { home: '202.555.0162' }),
  ]);

  expect(searchContacts(contacts, query)).toMatchObject([{ name: 'Inés García' }]);
});
