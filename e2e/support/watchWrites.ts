/** Runs in the page: counts commits, and calls that SQLite has yet to answer. */
export function watchWrites() {
  // A failure replaces the worker, so each worker has a count of its own.
  let newest = { worker: null, pending: 0 };
  const writes = (window.writes = {
    commits: 0,
    get pending() {
      return newest.pending;
    },
  });
  const post = Worker.prototype.postMessage;
  // The real one, though the test may stop the clock.
  const defer = setTimeout.bind(window);
  Worker.prototype.postMessage = function (message) {
    if (newest.worker !== this) {
      const own = (newest = { worker: this, pending: 0 });
      // A timer, so that the next call of a transaction is counted first.
      this.addEventListener("message", () => defer(() => (own.pending -= 1)));
    }
    const source = message.data.source ?? "";
    const isCheckpointOnly =
      /^BEGIN IMMEDIATE;\s+INSERT OR REPLACE INTO checkpoint/.test(source);
    if (source.endsWith("COMMIT") && !isCheckpointOnly) writes.commits += 1;
    newest.pending += 1;
    post.call(this, message);
  };
}
