export const keepAwake = (): (() => void) => {
  // Refused on a low battery, and missing on a page served without TLS.
  const request = async () => navigator.wakeLock?.request().catch(() => null);
  let lock = request();
  // A browser drops the lock whenever the page is hidden.
  const renew = () => {
    if (!document.hidden) {
      lock = request();
    }
  };
  document.addEventListener('visibilitychange', renew);
  return () => {
    document.removeEventListener('visibilitychange', renew);
    void lock.then(held => held?.release());
  };
};
