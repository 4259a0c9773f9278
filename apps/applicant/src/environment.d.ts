/** The variables that Expo inlines at build time. */
declare namespace NodeJS {
  interface ProcessEnv {
    EXPO_BASE_URL?: string;
    EXPO_PUBLIC_SERVICE_URL?: string;
  }
}

declare module '*.woff2' {
  const url: string;
  export default url;
}
