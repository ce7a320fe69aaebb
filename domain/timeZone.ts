export function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}

/**
 * The `timeZone` option for `Intl`, where `undefined` means the system's zone. Hermes on iOS throws
 * for aliases that phones do report, such as US/Pacific.
 */
export function getTimeZoneOption(timeZone: string): string | undefined {
  return isTimeZone(timeZone) ? timeZone : undefined;
}
