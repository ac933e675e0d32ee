/** Resolves on Ctrl-C or SIGTERM, or when the parent that forked this process has gone. */
export function stopSignal(): Promise<void> {
  return new Promise((resolve) => {
    // The listeners stay, because a terminal and a parent may both pass on the same Ctrl-C.
    for (const event of ['SIGINT', 'SIGTERM', 'SIGHUP', 'disconnect']) process.on(event, () => resolve());
    process.channel?.unref();
  });
}
