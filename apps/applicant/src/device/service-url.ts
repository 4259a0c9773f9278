export function getServiceUrl(): string {
  const serviceUrl = process.env.EXPO_PUBLIC_SERVICE_URL;
  if (!serviceUrl) throw new Error('EXPO_PUBLIC_SERVICE_URL was not set when the app was built');
  return serviceUrl;
}
