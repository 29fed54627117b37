type Stream = ReadableStream<Uint8Array>;

export function onNetworkChange(listener: () => void): () => void {
  const stop = new AbortController();
  window.addEventListener('online', listener, stop);
  window.addEventListener('offline', listener, stop);
  return () => stop.abort();
}

export async function openStream(url: string, signal: AbortSignal): Promise<Stream | null> {
  // Without `no-store`, a browser makes a second tab wait for the first one's stream to end.
  const response = await fetch(url, { signal, cache: 'no-store' });
  return response.ok ? response.body : null;
}
