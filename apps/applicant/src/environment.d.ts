/** The variables that are read at build time. */
declare namespace NodeJS {
  interface ProcessEnv {
    APP_BASE_URL?: string;
    APP_ID?: string;
    EAS_PROJECT_ID?: string;
    GOOGLE_SERVICES_JSON?: string;
    EXPO_BASE_URL?: string;
    EXPO_PUBLIC_SERVICE_URL?: string;
  }
}

declare module '*.woff2' {
  const url: string;
  export default url;
}
