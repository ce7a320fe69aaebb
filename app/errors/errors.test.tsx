import { reportUncaughtErrors } from './reportUncaughtErrors';
import { FakePhone } from '../../tests/support/FakePhone';
import { createLivePhone } from '../../tests/support/liveMeeting';
import { expectText, launchApp, pressControls } from '../../tests/support/screens';
import { flushPromises } from '../../tests/support/sharing';

function CrashingMapHost(): never {
  throw new Error('no tile at -34.90567 for +12025550143');
}

async function crashMapScreen() {
  jest.spyOn(console, 'error').mockImplementation();
  const phone = await launchApp(createLivePhone(), { MapHost: CrashingMapHost });
  await pressControls(/^Friday dinner/);
  return phone;
}

test('a crashed screen offers a way back', async () => {
  await crashMapScreen();

  await pressControls('Back to meetings');

  expectText('Active');
});

test('a crash is reported without coordinates or phone numbers', async () => {
  const { backend } = await crashMapScreen();

  expect(backend.getInputs('reportError')).toMatchObject([
    {
      message: 'Error: no tile at [redacted] for [redacted]',
      stack: expect.not.stringMatching(/34\.9|555/),
    },
  ]);
});

test('a fatal error that could not be sent is reported on the next launch', async () => {
  ErrorUtils.setGlobalHandler(jest.fn());
  const phone = new FakePhone();
  phone.backend.network = 'stalled';
  reportUncaughtErrors(phone.startProcess().errorReporter);
  await flushPromises();
  ErrorUtils.getGlobalHandler()(new Error('fatal'), true);
  await flushPromises();

  phone.backend.network = 'online';
  phone.startProcess();
  await flushPromises();

  expect(phone.backend.getInputs('reportError')).toMatchObject([{ message: 'Error: fatal' }]);
});
