import { screen } from '@testing-library/react-native';

import type { Group } from '../../domain/group';
import { createGroup, createPhoneNumbers } from '../../tests/support/fixtures';
import {
  createPhone,
  expectText,
  launchApp,
  pressControls,
  typeText,
} from '../../tests/support/screens';

async function openGroups(groups: Group[] = []) {
  const phone = await launchApp(createPhone({ groups }));
  await pressControls('Groups');
  return phone;
}

test('without groups it suggests saving one', async () => {
  await openGroups();

  expectText('Save people you meet often');
});

test('a new group includes the number that is still in the field', async () => {
  await openGroups();
  await pressControls('New group');
  await typeText('Group name', 'Family');
  await typeText('Name or phone number', '202 555 0143');

  await pressControls('Save group');

  expect(screen.getByLabelText('Family, •• 0143, 1 person')).toBeOnTheScreen();
});

test('a group needs a name and a member', async () => {
  await openGroups();

  await pressControls('New group', 'Save group');

  ['Enter a name.', 'Add at least one person.'].forEach(expectText);
});

test('a missing name is reported during a contact search too', async () => {
  await openGroups();
  await pressControls('New group');
  await typeText('Name or phone number', 'xyz');

  await pressControls('Save group');

  expectText('Enter a name.');
});

test('a member can be removed', async () => {
  const { backend } = await openGroups([createGroup()]);

  await pressControls(/^Climbers/, 'Remove Ana Ruiz', 'Save group');

  expect(backend.getInputs('saveGroup')).toMatchObject([{ members: [{ label: 'Leo Park' }] }]);
});

test('a 21st member is refused', async () => {
  await openGroups([
    createGroup({ members: createPhoneNumbers(20).map((phone) => ({ phone, label: '' })) }),
  ]);
  await pressControls(/^Climbers/);
  await typeText('Name or phone number', '202 555 0143');

  await pressControls('Add');

  expectText('A group can have up to 20 people.');
});

test('a failed save is shown and keeps the edits', async () => {
  const { backend } = await openGroups([createGroup()]);
  await pressControls(/^Climbers/);
  await typeText('Group name', 'Hikers');
  backend.network = 'offline';

  await pressControls('Save group');

  expectText(/Can’t reach Nearly/);
  expect(screen.getByLabelText('Group name')).toHaveDisplayValue('Hikers');
});

test('a group is deleted after confirmation', async () => {
  await openGroups([createGroup()]);

  await pressControls(/^Climbers/, 'Delete group', 'Delete');

  expectText('Save people you meet often');
});
