import { act, fireEvent, render, screen } from '@testing-library/react-native';

import type { FakeBackend } from './FakeBackend';
import { FakePhone } from './FakePhone';
import { MEETING_ID } from './fixtures';
import { App } from '../../app/App';
import type { Device } from '../../app/device/device';

/** Runs `action`, then lets promises and `durationMs` of timers finish. */
export async function runAndSettle(action?: () => unknown, durationMs = 1) {
  await act(async () => {
    action?.();
    await jest.advanceTimersByTimeAsync(durationMs);
  });
  // Effects of the renders above start requests whose results arrive on a zero-delay timer.
  for (let roundIndex = 0; roundIndex < 3; roundIndex += 1)
    await act(() => jest.advanceTimersByTimeAsync(1));
}

export function advanceTime(durationMs: number) {
  return runAndSettle(undefined, durationMs);
}

export function createPhone(documents: Partial<FakeBackend['documents']> = {}) {
  const phone = new FakePhone();
  phone.backend.setDocuments(documents);
  return phone;
}

export async function launchApp(phone = createPhone(), deviceOverrides?: Partial<Device>) {
  await render(<App services={phone.startProcess(deviceOverrides)} />);
  await runAndSettle();
  return phone;
}

export async function relaunchApp(phone: FakePhone) {
  await screen.unmount();
  await launchApp(phone);
}

export async function openMap(phone: FakePhone) {
  await runAndSettle(() => phone.tapNotification(MEETING_ID));
  await runAndSettle(() => phone.sendFromMap({ type: 'ready' }));
  return phone;
}

/** Presses the controls with these labels in turn; of several matches, the topmost. */
export async function pressControls(...labels: (string | RegExp)[]) {
  for (const label of labels) {
    await fireEvent.press(screen.getAllByLabelText(label).at(-1)!);
    await runAndSettle();
  }
}

export async function typeText(label: string | RegExp, text: string) {
  await fireEvent.changeText(screen.getByLabelText(label), text);
  await runAndSettle();
}

export function expectText(text: string | RegExp) {
  expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
}

export function expectNoText(text: string | RegExp) {
  expect(screen.queryAllByText(text)).toHaveLength(0);
}
