import { fail, succeed } from '@voter/client';
import type { GetCoordinates } from './device';
import { PLATFORM_TIMEOUT_MS } from './with-timeout';

export const getCoordinates: GetCoordinates = () =>
  new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve(succeed({ lat: coords.latitude, lng: coords.longitude })),
      (error) => {
        const isDenied = error.code === error.PERMISSION_DENIED;
        resolve(fail(isDenied ? 'location_denied' : 'location_unavailable'));
      },
      { timeout: PLATFORM_TIMEOUT_MS },
    );
  });
