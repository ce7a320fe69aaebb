import { RefusalError } from '../../../domain/errors';
import { getPhoneCountry } from '../../../domain/phoneNumber';
import type { ServerContext } from '../shared/context';

export function assertCountryAllowed(context: ServerContext, phone: string): void {
  const allowedCountries = context.settings.SMS_ALLOWED_COUNTRIES;
  const country = getPhoneCountry(phone);
  if (allowedCountries && !allowedCountries.some((allowed) => allowed === country)) {
    throw new RefusalError(
      'phone-country-unsupported',
      `the country of phone (${country}) is not in SMS_ALLOWED_COUNTRIES`,
    );
  }
}
