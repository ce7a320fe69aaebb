import { countries, getEmojiFlag } from 'countries-list';
import { getCountries, getCountryCallingCode, type CountryCode } from 'libphonenumber-js/max';

import { foldText } from '../../domain/foldText';
import { normalizeText } from '../../domain/text';

export interface Country {
  code: CountryCode;
  name: string;
  flag: string;
  callingCode: string;
}

export function getCountry(code: CountryCode): Country {
  return {
    code,
    name: countries[code].name,
    flag: getEmojiFlag(code),
    callingCode: `+${getCountryCallingCode(code)}`,
  };
}

export function searchCountries(query: string): Country[] {
  const foldedQuery = foldText(normalizeText(query));
  return getCountries()
    .map(getCountry)
    .filter(({ name, code, callingCode }) =>
      foldText(`${name} ${code} ${callingCode}`).includes(foldedQuery),
    )
    .sort((first, second) => (first.name < second.name ? -1 : 1));
}
