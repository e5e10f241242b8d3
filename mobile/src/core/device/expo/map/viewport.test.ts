import fc from 'fast-check';

import { ruler, toLocation, toPoint } from '@/core/geo/geometry';
import { DROPOFF, moveNorth, PICKUP } from '@test/records';

import { createProjection } from './projection';
import { resolveViewport } from './viewport';

const SIZE = { width: 360, height: 720 };
const PADDING = { top: 100, right: 60, bottom: 300, left: 0 };

it('fits every location inside the padded area, with room for its marker', () => {
  const location = fc.record({
    lat: fc.double({ min: 7.3, max: 7.4, noNaN: true }),
    lng: fc.double({ min: 80.55, max: 80.7, noNaN: true }),
  });

  fc.assert(
    fc.property(fc.array(location, { minLength: 1 }), (locations) => {
      const viewport = resolveViewport({ mode: 'fit', locations }, SIZE, PADDING);
      const points = locations.map(createProjection(viewport, SIZE, PADDING).toScreenPoint);

      const edgeDistances = points.flatMap(({ x, y }) => [x, 300 - x, y - 100, 420 - y]);
      expect(Math.min(...edgeDistances)).toBeGreaterThan(26);
    }),
    { seed: 1 },
  );
});

it.each([
  ['one location', [PICKUP]],
  ['two locations 2 m apart', [PICKUP, moveNorth(PICKUP, 2)]],
])('limits the zoom for %s', (_description, locations) => {
  const actual = resolveViewport({ mode: 'fit', locations }, SIZE, PADDING);

  expect(actual.zoom).toBe(17);
});

it('keeps a town-scale zoom when the padding covers the map', () => {
  const camera = { mode: 'fit', locations: [PICKUP, DROPOFF] };

  const actual = resolveViewport(camera, SIZE, { ...PADDING, bottom: 900 });

  expect(actual.zoom).toBeGreaterThan(12);
});

it('has no viewport for an empty list of locations', () => {
  expect(resolveViewport({ mode: 'fit', locations: [] }, SIZE, PADDING)).toBeNull();
});

it('projects a location ahead of the heading above the centre of the padded area', () => {
  const viewport = { center: PICKUP, zoom: 17, headingDeg: 90 };
  const eastLocation = toLocation(ruler.destination(toPoint(PICKUP), 118.4, 90));

  const actual = createProjection(viewport, SIZE, PADDING).toScreenPoint(eastLocation);

  expect(actual).toEqual({ x: expect.closeTo(150, 0), y: expect.closeTo(260 - 100, 0) });
});
