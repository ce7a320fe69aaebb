import { redactText } from './redaction';

test.each([
  ['a coordinate', '-34.90567'],
  ['a longer coordinate', '156.2046912'],
  ['an E.164 number', '+12025550143'],
  ['a formatted number', '(202) 555-0143'],
  ['a sign-in code', '042917'],
  ['an invite token', '116218f9cc377068ff82f417'],
  ['a UUID', '3f2b8c1e-9d4a-4e7b-8a6c-5d1e2f3a4b5c'],
])('removes %s', (_description, secret) => {
  expect(redactText(`failed for ${secret} here`)).toBe('failed for [redacted] here');
});

test.each([
  'at createActivationNotification (index.js:120:15)',
  'at sendFix (address at index.android.bundle:1:2345678)',
  'at sendFix (address at main.jsbundle:1:2345678)',
])('keeps the stack frame "%s"', (frame) => {
  expect(redactText(frame)).toBe(frame);
});
