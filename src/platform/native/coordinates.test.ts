import { fromLatLng } from './coordinates';

it('rounds a pressed position to six decimals', () => {
  const position = fromLatLng({ latitude: 52.09070049999, longitude: 5.12139951234 });

  expect(position).toEqual({ lat: 52.0907, lon: 5.1214 });
});
