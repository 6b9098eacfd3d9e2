export const CANNED_ADDRESS = '88 Jianguo Road';
export const CANNED_SEARCH_RESULTS = { Shanghai: { lat: 31.2304, lng: 121.4737 } };

/** Returns canned results, records its calls, and rejects while the device is offline. */
export function createFakeGeocoder(device) {
  async function respondWith(value) {
    if (device.getState().isOffline) throw new Error('The device is offline.');
    return value;
  }
  return {
    getAddress: jest.fn(() => respondWith(CANNED_ADDRESS)),
    searchAddress: jest.fn((query) => respondWith([CANNED_SEARCH_RESULTS[query]].filter(Boolean))),
  };
}
