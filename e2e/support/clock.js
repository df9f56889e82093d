// Loaded into a server whose test would otherwise wait out one of its timeouts.
const realNow = Date.now;
let aheadMs = 0;

Date.now = () => realNow() + aheadMs;
process.on('SIGUSR2', () => {
  aheadMs += Number(process.env.CLOCK_LEAP_MS);
});
