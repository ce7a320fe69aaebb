import type { PlaceCategory } from '../../../domain/placeCategory';

const SYNONYMS_BY_CATEGORY: Partial<Record<string, string[]>> = {
  Airport: ['airfield'],
  'Arts centre': ['arts center', 'gallery'],
  Bar: ['pub', 'beer', 'drink'],
  Bookshop: ['bookstore', 'book'],
  'Bus station': ['bus terminal', 'coach station'],
  Café: ['coffee', 'coffee shop', 'coffeehouse'],
  Campsite: ['camping'],
  Cinema: ['movie', 'movie theater'],
  Clinic: ['doctor'],
  'Community centre': ['community center'],
  'Fast food': ['takeaway', 'takeout'],
  'Ferry terminal': ['ferry'],
  'Fuel station': ['fuel', 'gas station', 'petrol station'],
  Gym: ['fitness'],
  Hotel: ['accommodation', 'lodging'],
  'Ice cream': ['gelato'],
  Neighbourhood: ['neighborhood'],
  Parking: ['car park', 'parking lot'],
  Pharmacy: ['chemist', 'drugstore'],
  Restaurant: ['food', 'dinner', 'lunch'],
  Shop: ['store'],
  'Shopping centre': ['shopping center', 'mall'],
  'Sports venue': ['sport'],
  Supermarket: ['grocery', 'grocery store'],
  Theatre: ['theater'],
  'Train station': ['train', 'railway station'],
  University: ['college'],
} satisfies Partial<Record<PlaceCategory, string[]>>;

function pluralizePhrase(phrase: string): string {
  if (/[^aeiou]y$/.test(phrase)) return `${phrase.slice(0, -1)}ies`;
  return /(s|ch)$/.test(phrase) ? `${phrase}es` : `${phrase}s`;
}

/** What a user may type to ask for `category`: its label and synonyms, singular and plural. */
export function getCategoryPhrases(category: string): string[] {
  const phrases = [category, ...(SYNONYMS_BY_CATEGORY[category] ?? [])];
  return [...phrases, ...phrases.map(pluralizePhrase)];
}
