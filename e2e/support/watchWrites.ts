/** Runs in the page: counts commits, and calls that SQLite has yet to answer. */
export function watchWrites() {
  const writes = (window.writes = { commits: 0, pending: 0 });
  const post = Worker.prototype.postMessage;
  // The real one, though the test may stop the clock.
  const defer = setTimeout.bind(window);
  const watched = new WeakSet();
  Worker.prototype.postMessage = function (message) {
    if (!watched.has(this)) {
      writes.pending = 0;
      // A timer, so that the next call of a transaction is counted first.
      this.addEventListener("message", () =>
        defer(() => (writes.pending -= 1)),
      );
      watched.add(this);
    }
    const source = message.data.source ?? "";
    const isCheckpointOnly =
      /^BEGIN IMMEDIATE;\s+INSERT OR REPLACE INTO checkpoint/.test(source);
    if (source.endsWith("COMMIT") && !isCheckpointOnly) writes.commits += 1;
    writes.pending += 1;
    post.call(this, message);
  };
}
