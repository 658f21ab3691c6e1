/** netinfo listens to `navigator.connection` where there is one, which misses going offline. */
export function watchOnline(listener: (online: boolean) => void): () => void {
  const watching = new AbortController();
  const report = (): void => listener(navigator.onLine);
  window.addEventListener('online', report, watching);
  window.addEventListener('offline', report, watching);
  report();
  return () => watching.abort();
}
