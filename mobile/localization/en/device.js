export default {
  map: {
    name: 'Map',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    north: 'N',
    rings: 'Rings every {{distance}}',
  },
  pin: {
    myLocation: 'Use my location',
    sampleArea: 'Use the demo’s sample area',
    place: {
      streets: 'Use your location, tap the map or paste coordinates.',
      pad: 'This map has no streets. Use your location or paste coordinates.',
    },
    move: { streets: 'Tap the map to move the pin.', pad: 'Tap the map to adjust the pin.' },
    instead: { streets: 'Tap the map or paste coordinates instead.', pad: 'Paste coordinates instead.' },
    denied: 'Location is off for Greenstoop.',
    unavailable: 'Your position could not be found.',
    accurate: 'Accurate to about {{distance}}.',
    approximate: 'This pin may be {{distance}} off',
    improve: {
      streets:
        'Your location is approximate. Tap your door on the map, or allow precise location and try again.',
      pad: 'Your location is approximate. Allow precise location and try again, or paste your door’s coordinates.',
    },
    onlyAView: 'This link marks no place',
    onlyAViewText:
      'The pin is at the middle of the map you were looking at. For your door, press and hold it in your maps app and copy its coordinates.',
    coordinates: 'Coordinates',
    coordinatesHint: 'Or paste coordinates or a link from a maps app.',
    refused: {
      not_coordinates: 'Enter a latitude and a longitude, such as 40.68, -73.94.',
      link_without_position:
        'This link holds no position. Open it, press and hold the place, and copy its coordinates instead.',
    },
  },
};
