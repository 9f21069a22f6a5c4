// Preloaded into a relay process: prints on exit the largest resident set size that it sampled.
let peakBytes = 0;
setInterval(() => {
  peakBytes = Math.max(peakBytes, process.memoryUsage.rss());
}, 10).unref();
process.on('exit', () => console.log(`Peak memory: ${peakBytes}`));
