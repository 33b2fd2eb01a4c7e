import { parseCoordinates } from '../../../src/services/places/parseCoordinates';

test.each([
  ['35.01, 135.77', 35.01, 135.77],
  ['35.01,135.77', 35.01, 135.77],
  [' (35.01  135.77)\n', 35.01, 135.77],
  ['35, 135', 35, 135],
  ['0, -0', 0, 0],
  ['-90, 180', -90, 180],
  ['−33.45; −70.66', -33.45, -70.66],
  ['35,0116, 135,7681', 35.0116, 135.7681],
  ['35.011636123, 135.768029987', 35.011636, 135.76803],
  ['35.01° N, 135.77° E', 35.01, 135.77],
  ['33,45° s, 70,66° w', -33.45, -70.66],
  ['135.77E 35.01N', 35.01, 135.77],
  ['35°00\'36.0"N 135°46\'12.0"E', 35.01, 135.77],
  ['35°0′36″N 135°46′12″E', 35.01, 135.77],
  ["N 35° 00.600' E 135° 46.200'", 35.01, 135.77],
  ["-0°30', 10°15'", -0.5, 10.25],
  ['geo:35.01,135.77?z=12', 35.01, 135.77],
  ['geo:0,0?q=35.01,135.77(Kyoto)', 35.01, 135.77],
  ['https://www.google.com/maps/@-33.45,-70.66,15z', -33.45, -70.66],
  [
    'https://www.google.com/maps/place/Kyoto/@35.2,135.5,9z/data=!3d35.01!4d135.77',
    35.01,
    135.77,
  ],
  [
    'https://www.google.com/maps/search/?api=1&query=35.01%2C135.77',
    35.01,
    135.77,
  ],
  ['https://maps.apple.com/?ll=35.01,135.77&q=Kyoto', 35.01, 135.77],
  ['https://maps.apple.com/place?coordinate=35.01,135.77', 35.01, 135.77],
  ['https://www.openstreetmap.org/#map=12/35.01/135.77', 35.01, 135.77],
  [
    'https://www.openstreetmap.org/?mlat=35.01&mlon=135.77#map=5/30/130',
    35.01,
    135.77,
  ],
])('parses %j', (text, lat, lon) => {
  expect(parseCoordinates(text)).toEqual({ lat, lon });
});

test.each([
  ['', 'format'],
  ['Kyoto', 'format'],
  ['35.01', 'format'],
  ['35,01', 'format'],
  ['35.01, 135.77, 12', 'format'],
  ['35 N, 36 S', 'format'],
  ['-35 S, 135 E', 'format'],
  ["35°75'N 135°10'E", 'format'],
  ['geo:0,0?q=Kyoto', 'format'],
  ['https://maps.app.goo.gl/a1B2c3', 'format'],
  ['135.77, 35.01', 'latitudeRange'],
  ['35.01, -180.5', 'longitudeRange'],
])('rejects %j with the error %s', (text, errorName) => {
  expect(() => parseCoordinates(text)).toThrow(
    expect.objectContaining({ messageKey: `location.errors.${errorName}` }),
  );
});
