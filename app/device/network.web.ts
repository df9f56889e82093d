export const watchConnection = (onChange: (online: boolean) => void) => {
  const report = () => onChange(navigator.onLine);
  window.addEventListener('online', report);
  window.addEventListener('offline', report);
  report();
};

/** Only Android's browsers tell. */
export const useIsMetered = (): boolean =>
  (navigator as {connection?: {type?: string}}).connection?.type === 'cellular';
