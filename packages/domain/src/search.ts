/** Returns a test for text that holds every word typed, in any order. Nothing typed matches all. */
export function searchFor(typed: string): (text: string) => boolean {
  const words = plain(typed).split(/\s+/).filter(Boolean);
  if (words.length === 0) return () => true;
  return (text) => {
    const searched = plain(text);
    return words.every((word) => searched.includes(word));
  };
}

/** So that "Caffè" finds "caffe", and a phone's curly apostrophe finds a straight one. */
function plain(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]|['’]/g, '')
    .replace(/-/g, ' ')
    .toLowerCase();
}
