export const location = {
  coordinates: 'Coordinates',
  coordinatesPlaceholder: '35.01, 135.77',
  coordinatesHint:
    'Latitude, then longitude. You can also paste them, or a link, from a map app.',
  fields: { lat: 'Latitude', lon: 'Longitude', address: 'Address' },
  north: '{{degrees}}° N',
  south: '{{degrees}}° S',
  east: '{{degrees}}° E',
  west: '{{degrees}}° W',
  pair: '{{latitude}}, {{longitude}}',
  typeCoordinates: 'Type or paste',
  pickOnMap: 'Choose on map',
  pickHint: 'Tap the map, or drag the pin',
  usePosition: 'Use this place',
  copyCoordinates: 'Copy coordinates',
  copied: 'Coordinates copied',
  empty: {
    title: 'No coordinates yet',
    message: 'Set them to show this place on your maps.',
  },
  errors: {
    format: 'Enter a latitude and a longitude, such as 35.01, 135.77.',
    latitudeRange: 'The latitude must be between −90 and 90.',
    longitudeRange: 'The longitude must be between −180 and 180.',
  },
} as const;
