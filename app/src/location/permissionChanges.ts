/** A phone's permissions change in its settings, so returning to the app is what tells. */
export function onPermissionChange(_listener: () => void): void {}
