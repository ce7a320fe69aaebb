import { groupMarkers, layOutLabels, type ProjectedMarker } from './markerLayout';

function createMarker(name: string, x: number, y: number): ProjectedMarker {
  return {
    x,
    y,
    marker: { id: name, name, detail: '5 min', initials: '', state: 'live', lat: 0, lon: 0 },
  };
}

test('markers that only touch stay at their own positions', () => {
  const groups = groupMarkers([createMarker('Ana', 0, 0), createMarker('Leo', 42, 0)], undefined);

  expect(groups).toMatchObject([{ x: 0 }, { x: 42 }]);
});

test('overlapping markers merge at their midpoint', () => {
  const groups = groupMarkers([createMarker('Ana', 0, 0), createMarker('Leo', 40, 0)], undefined);

  expect(groups).toMatchObject([{ x: 20, markers: [{ id: 'Ana' }, { id: 'Leo' }] }]);
});

test('20 markers on the pin become one group that leaves the pin in position', () => {
  const markers = Array.from({ length: 20 }, (_, index) => createMarker(`${index}`, index, 0));

  expect(groupMarkers(markers, { x: 0, y: 0 })).toMatchObject([
    { x: 0, isAtPin: true, markers: { length: 20 } },
  ]);
});

test('a group is labelled with its first name and the remaining count', () => {
  const groups = groupMarkers([createMarker('Ana', 0, 0), createMarker('Leo', 0, 0)], undefined);

  expect(layOutLabels(groups)).toEqual([{ text: 'Ana +1', side: 'below' }]);
});

test('the focused marker stays at its own position', () => {
  const groups = groupMarkers(
    [createMarker('Ana', 0, 0), createMarker('Leo', 9, 0)],
    undefined,
    'Leo',
  );

  expect(groups).toMatchObject([{ x: 9, markers: [{ id: 'Leo' }] }, { x: 0 }]);
});

test('a label moves above its marker when it would cover another', () => {
  const groups = groupMarkers([createMarker('Ana', 0, 0), createMarker('Leo', 0, 50)], undefined);

  expect(layOutLabels(groups)).toMatchObject([{ side: 'above' }, { side: 'below' }]);
});
