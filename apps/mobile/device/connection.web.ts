export function watchConnection(onChange: (connected: boolean) => void): () => void {
  const listening = new AbortController();
  for (const name of ['online', 'offline'])
    window.addEventListener(name, () => onChange(navigator.onLine), { signal: listening.signal });
  onChange(navigator.onLine);
  return () => listening.abort();
}
