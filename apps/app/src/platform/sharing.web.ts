export function websiteAddress(): string {
  return location.origin;
}

export function hasShareSheet(): boolean {
  return 'share' in navigator;
}
