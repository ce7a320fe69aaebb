import { defineScenario, LONG_NAME } from './defineScenario';
import { createPerson, reservePhoneNumber } from '../e2e/support/people';

export const signInScenario = defineScenario(async (openPhone, visitState) => {
  const phone = await openPhone();
  const number = await reservePhoneNumber();
  await visitState(phone, 'sign-in', 'Send code');
  await phone.tapControls(/^Country/);
  await visitState(phone, 'sign-in-country', 'Albania');
  await phone.tapControls('Back');
  await phone.changeSimulation({ isOnline: false });
  await phone.typeText('Phone number', number.slice(2));
  await phone.tapControls('Send code');
  await visitState(phone, 'sign-in-unreachable', 'Try again');
  await phone.changeSimulation({ isOnline: true });
  await phone.tapControls('Try again');
  await phone.typeText('6-digit code', '000');
  await visitState(phone, 'sign-in-code', 'Enter your code');
  await phone.typeText('6-digit code', '000000');
  await visitState(phone, 'sign-in-code-wrong', /isn’t right/);
  await phone.tapControls('Back');
  await phone.confirmNumber(number);
  await phone.typeText('Your name', 'Sam Rivera');
  await visitState(phone, 'sign-in-name', 'Continue');
  await phone.tapControls('Continue');
  await visitState(phone, 'home-empty', 'No meetings yet');
});

export const settingsScenario = defineScenario(async (openPhone, visitState) => {
  const phone = await openPhone({ login: (await createPerson(LONG_NAME)).login });
  await phone.tapControls('Groups');
  await visitState(phone, 'groups-empty', 'Save people you meet often');
  await phone.tapControls('New group', /^Alex Moreno/);
  await visitState(phone, 'group-number-choice', /^Which number/);
  await phone.tapControls(/mobile$/, /^Ana Ruiz/, /^Bruno Acosta/);
  await phone.typeText('Group name', 'Climbing crew');
  await visitState(phone, 'group-edit', 'Save group');
  await phone.tapControls('Back');
  await visitState(phone, 'group-discard', 'Discard changes?');
  await phone.tapControls('Keep editing', 'Save group');
  await visitState(phone, 'groups', '3 people');

  await phone.tapControls('Settings');
  await visitState(phone, 'settings', 'Appearance');
  await phone.tapControls(/^María/);
  await visitState(phone, 'settings-profile', 'Save');
  await phone.tapControls('Back', 'Your data');
  await visitState(phone, 'settings-data', 'Who sees it');
  await phone.tapControls('Back', 'Map credits');
  await visitState(phone, 'settings-credits', 'Natural Earth');
  await phone.tapControls('Back', 'Delete account');
  await visitState(phone, 'settings-delete', 'Delete your account?');

  await phone.tapControls('Cancel');
  await phone.page.evaluate(
    () => void Object.assign(window.nearlyDev.services, { region: undefined }),
  );
  await phone.tapControls('Map credits');
  await visitState(phone, 'crash', 'Something went wrong');
});
