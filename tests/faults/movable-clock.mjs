// Loaded into a server process ahead of the product, so that a test can move its clock on.
const realNow = Date.now;
let skipped = 0;
Date.now = () => realNow() + skipped;
globalThis.Date = new Proxy(Date, {
  construct: (target, args) => new target(...(args.length > 0 ? args : [Date.now()])),
});

process.on('message', (total) => {
  skipped = total;
  process.send({ peakBytes: process.resourceUsage().maxRSS * 1024 });
});
process.on('disconnect', () => process.exit());
