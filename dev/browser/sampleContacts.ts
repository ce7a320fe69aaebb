import type { DeviceContact } from '../../app/device/device';
import { FRIENDS } from '../demo/friends';
import { GUEST_LOGIN, ORGANIZER_LOGIN } from '../testLogins';

const FIRST_NAMES = ['Bruno', 'Chloé', 'Diego', 'Elif', 'Farah', 'Hugo', 'Inés', 'Kenji', 'Priya'];
const LAST_NAMES = ['Acosta', 'Berg', 'Costa', 'Dubois', 'García', 'Haddad', 'Novak', 'Tanaka'];
const AREA_CODES = ['212', '213', '305', '312', '415', '503', '617'];

const NAMED_CONTACTS: DeviceContact[] = [
  ...[ORGANIZER_LOGIN, GUEST_LOGIN, ...FRIENDS].map(({ phone, displayName }) => ({
    id: phone,
    name: displayName,
    phoneNumbers: [{ number: phone, label: 'mobile' }],
  })),
  {
    id: 'three-numbers',
    name: 'Alex Moreno',
    phoneNumbers: [
      { number: '(202) 555-0161', label: 'work' },
      { number: '202.555.0162', label: 'home' },
      { number: '+1 202-555-0163', label: 'mobile' },
    ],
  },
  { id: 'no-number', name: 'Email Only', phoneNumbers: [] },
];

/** Every number is in the 555-01xx range, which is reserved for fiction. */
export function createSampleContacts(generatedCount: number): DeviceContact[] {
  const generatedContacts = Array.from({ length: generatedCount }, (_, index) => {
    const areaCode = AREA_CODES[index % AREA_CODES.length];
    const number = `(${areaCode}) 555-01${String(index % 100).padStart(2, '0')}`;
    const name = `${FIRST_NAMES[index % FIRST_NAMES.length]} ${LAST_NAMES[index % LAST_NAMES.length]}`;
    return { id: `generated-${index}`, name, phoneNumbers: [{ number, label: 'mobile' }] };
  });
  return [...NAMED_CONTACTS, ...generatedContacts];
}
