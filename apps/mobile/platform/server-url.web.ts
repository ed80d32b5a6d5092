export function serverUrl(): string {
  return window.location.origin;
}
