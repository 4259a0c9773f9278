import { fail, succeed } from '@voter/client';
import * as Location from 'expo-location';
import { getCoordinates } from './location';

jest.mock('expo-location');
jest.useFakeTimers();

beforeEach(() => Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true }));

test('a position gives its coordinates', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 34, longitude: -118 } });
  expect(await getCoordinates()).toEqual(succeed({ lat: 34, lng: -118 }));
});

test('a denied permission is named', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await getCoordinates()).toEqual(fail('location_denied'));
});

test('a position that never comes times out', async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));
  const result = getCoordinates();
  await jest.advanceTimersByTimeAsync(15_000);
  expect(await result).toEqual(fail('location_unavailable'));
});
