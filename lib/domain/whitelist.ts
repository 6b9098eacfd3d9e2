/**
 * Returns the form in which device names are compared. The iOS keyboard types a curly apostrophe
 * in some fields and a straight one in others, and NFKC does not unify them.
 */
function normalizeDeviceName(name: string): string {
  return name
    .normalize('NFKC')
    .trim()
    .replace(/\s+/g, ' ')
    .replace(/[‘’]/g, "'")
    .toUpperCase()
    .toLowerCase();
}

export function isDeviceListed(whitelist: readonly string[], deviceName: string): boolean {
  return whitelist.map(normalizeDeviceName).includes(normalizeDeviceName(deviceName));
}

/** An empty whitelist, or a missing or blank `deviceName`, allows the start. */
export function isDeviceAllowed(whitelist: readonly string[], deviceName: string | null): boolean {
  if (whitelist.length === 0 || deviceName === null || deviceName.trim() === '') return true;
  return isDeviceListed(whitelist, deviceName);
}
