export function linkFragment(): string {
  return location.hash.slice(1);
}
