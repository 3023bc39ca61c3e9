export function getServerAddress(): string {
  return window.location.host;
}
