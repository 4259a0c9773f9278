import type { ExpoConfig } from 'expo/config';

// Enough for a browser and for Expo Go. Native builds use apps/applicant.
const config: ExpoConfig = {
  name: 'Registro para votar',
  slug: 'registro-voto-dev',
  scheme: 'registrovoto',
  userInterfaceStyle: 'automatic',
  web: { output: 'single', lang: 'es', favicon: '../../apps/applicant/assets/favicon.png' },
  experiments: { baseUrl: process.env.APP_BASE_URL },
};

export default config;
