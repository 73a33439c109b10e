// The library needs its native module as soon as it is imported, and ships no mock.
module.exports = { __esModule: true, default: 'MapView', Marker: 'Marker', PROVIDER_GOOGLE: 'google' };
