import { throwRefusal } from '../../tests/support/FakeBackend';
import { CAFE, createPosition, OUTSIDE_REGION, PARK } from '../../tests/support/fixtures';
import {
  advanceTime,
  createPhone,
  expectText,
  launchApp,
  pressControls,
  runAndSettle,
  typeText,
} from '../../tests/support/screens';

async function openSearch(phone = createPhone()) {
  phone.backend.handlers.searchPlaces = ({ q }) => ({ places: /caf/i.test(q) ? [CAFE] : [] });
  await launchApp(phone);
  await pressControls('Create', /^Choose a place/);
  return phone;
}

async function enterSearchQuery(text: string) {
  await typeText('Search places or addresses', text);
  await advanceTime(200);
}

test('a result has its name, category, address and distance', async () => {
  await openSearch();

  await enterSearchQuery('cafe');

  ['Café Brasilero', 'Café · Ituzaingó 1447, Montevideo', '1.2 km'].forEach(expectText);
});

test("the search is sent with the user's position", async () => {
  const { backend } = await openSearch();

  await enterSearchQuery('  cafe ');

  const { lat, lon } = createPosition({ offsetNorthM: 1_200 });
  expect(backend.getInputs('searchPlaces')).toEqual([{ q: 'cafe', lat, lon }]);
});

test('without location permission, the origin of the distances is named', async () => {
  const phone = createPhone();
  phone.permissions.location = 'blocked';
  await openSearch(phone);

  await enterSearchQuery('cafe');

  expectText('Distances are from the centre of Montevideo.');
});

test.each([
  ['zzzzqq', 'No places found'],
  ['x'.repeat(101), 'Searches can have up to 100 characters.'],
])('the query %s shows "%s"', async (query, message) => {
  await openSearch();

  await enterSearchQuery(query);

  expectText(message);
});

test('offline it says that search needs a connection', async () => {
  const phone = await openSearch();

  await runAndSettle(() => phone.setStatus({ isOnline: false }));

  expectText('Search needs a connection');
});

test('a failed search can be retried', async () => {
  const { backend } = await openSearch();
  backend.network = 'offline';
  await enterSearchQuery('cafe');
  backend.network = 'online';

  await pressControls('Try again');

  expectText('Café Brasilero');
});

test('a category chip runs its search', async () => {
  await openSearch();

  await pressControls('Café');
  await advanceTime(200);

  expectText('Café Brasilero');
});

test('a chosen place is offered as recent the next time', async () => {
  await openSearch();
  await enterSearchQuery('cafe');

  await pressControls(/^Café Brasilero/, /^Café Brasilero/);

  ['Recent', 'Café Brasilero'].forEach(expectText);
});

test('a pin takes the name of the nearest address', async () => {
  const phone = await openSearch();
  phone.backend.handlers.reverseGeocode = () => ({ place: PARK });

  await pressControls('Choose on map', 'Meet here');

  ['New meeting', PARK.name].forEach(expectText);
});

async function dropPinOutsideRegion() {
  const phone = await openSearch();
  phone.backend.handlers.reverseGeocode = () => throwRefusal('unreachable');
  await pressControls('Choose on map');
  await runAndSettle(() =>
    phone.sendFromMap({ type: 'cameraChange', camera: { ...OUTSIDE_REGION, zoom: 9 } }),
  );
  await pressControls('Meet here');
}

test('a pin without an address shows its coordinates', async () => {
  await dropPinOutsideRegion();

  expectText('-34.60000, -58.40000');
});

test('a pin outside the region names the coverage', async () => {
  await dropPinOutsideRegion();

  expectText(/cover Montevideo/);
});
