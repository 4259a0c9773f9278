declare namespace NodeJS {
  interface ProcessEnv {
    EXPO_PUBLIC_DEV_CONSOLE_URL?: string;
  }
}
