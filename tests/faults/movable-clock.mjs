// Loaded into a server process ahead of the product, so that a test can let time pass.
const realNow = Date.now;
const realUptime = process.uptime;
let skipped = 0;
let clockError = 0;
Date.now = () => realNow() + skipped + clockError;
process.uptime = () => realUptime() + skipped / 1000;
globalThis.Date = new Proxy(Date, {
  construct: (target, args) => new target(...(args.length > 0 ? args : [Date.now()])),
});

process.on('message', (state) => {
  ({ skipped, clockError } = state);
  process.send({ peakBytes: process.resourceUsage().maxRSS * 1024 });
});
process.on('disconnect', () => process.exit());
