export default function stopService() {
  return globalThis.phoneStack.stop();
}
