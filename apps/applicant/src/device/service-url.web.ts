/** In production the service also serves the web app. */
export function getServiceUrl(): string {
  return process.env.EXPO_PUBLIC_SERVICE_URL ?? window.location.origin;
}
