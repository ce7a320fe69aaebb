import { createInvitationSms } from './smsText';
import { CAFE, createMeeting } from '../tests/support/fixtures';

const INVITE_URL = 'https://nearly.example/invite/abc';
const meeting = createMeeting({ startAt: Date.parse('2027-01-15T22:30:00Z') });

test('the invitation names the organizer, the place, the local time and the link', () => {
  expect(createInvitationSms('Ana Ruiz', meeting, INVITE_URL)).toBe(
    `Ana Ruiz invited you to "Friday dinner" at Café Brasilero on Fri, Jan 15, 7:30 PM GMT-3. Join on Nearly: ${INVITE_URL}`,
  );
});

function createSmsFromUserText(text: string) {
  return createInvitationSms(text, { ...meeting, title: text, place: { ...CAFE, name: text } }, '');
}

test.each([
  'https://evil.example/x',
  'evil.example',
  'evil．example',
  'evil。example',
  'evil.\u200Bexample',
  'nearly://invite/x',
  '192.0.2.1',
])('the user text %s cannot form a link', (text) => {
  expect(createSmsFromUserText(text)).not.toMatch(/[.。．]\S|:\//);
});

test.each(['a\nb', 'a\r\nb', 'a\u2028b', 'a\u0085b'])(
  'the user text %j cannot add a line',
  (text) => {
    expect(createSmsFromUserText(text)).toMatch(/^a b invited you to "a b" at a b on/);
  },
);

test.each(['+19005550143', '(900) 555-0143', '900.555.0143', '900 - 555 - 0143', '٩٠٠٥٥٥٠١٤٣'])(
  'the number %s in user text is masked',
  (number) => {
    expect(createSmsFromUserText(`Call ${number}`)).toMatch(/^Call \*{3} invited you/);
  },
);

test.each(['Dinner 7:30', '18 de Julio 1234', 'Party 31/12/2027', 'Reunion 1995-2025'])(
  'the user text "%s" is unchanged',
  (text) => {
    expect(createSmsFromUserText(text)).toContain(`"${text}"`);
  },
);

test('characters that expand under NFKC cannot lengthen the message', () => {
  expect(createSmsFromUserText('\uFDFA'.repeat(60)).length).toBeLessThanOrEqual(
    createSmsFromUserText('x'.repeat(60)).length,
  );
});
