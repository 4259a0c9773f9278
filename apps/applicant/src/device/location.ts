import { fail, succeed } from '@voter/client';
import * as Location from 'expo-location';
import type { GetCoordinates } from './device';
import { withTimeout } from './with-timeout';

export const getCoordinates: GetCoordinates = async () => {
  try {
    const permission = await Location.requestForegroundPermissionsAsync();
    if (!permission.granted) return fail('location_denied');

    // Only the city is needed, and indoors a precise fix may never come.
    const { coords } = await withTimeout(
      Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low }),
    );
    return succeed({ lat: coords.latitude, lng: coords.longitude });
  } catch {
    return fail('location_unavailable');
  }
};
