/** The listeners stay, so that a repeated signal cannot cut a graceful shutdown short. */
export function waitForStopSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}
