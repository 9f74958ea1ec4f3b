import fc from 'fast-check';

import polygonCases from '../../../test/cases/polygons.json';

import { findPolygonFault, measureAreaM2, removeRepeatedVertices } from './polygon';

it.each(polygonCases)('judges $name as the server does', ({ polygon, fault }) => {
  expect(findPolygonFault(polygon)).toBe(fault);
});

it.each(polygonCases.filter(({ areaM2 }) => areaM2))('measures $name', ({ polygon, areaM2 }) => {
  const differenceM2 = Math.abs(measureAreaM2(removeRepeatedVertices(polygon)) - areaM2);

  expect(differenceM2).toBeLessThan(areaM2 * 0.0001 + 0.1);
});

it('judges an outline the same in either direction', () => {
  const offset = fc.noBias(fc.nat(9_973)).map((step) => step / 1_000_000);
  const vertex = fc.tuple(offset, offset).map(([east, north]) => [5.1 + east, 52.09 + north]);

  fc.assert(
    fc.property(fc.array(vertex, { maxLength: 7 }), (vertices) => {
      expect(findPolygonFault([...vertices].reverse())).toBe(findPolygonFault(vertices));
    }),
    { seed: 1 },
  );
});
