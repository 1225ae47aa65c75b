/** npm runs a script in the project's root, and records the caller's directory in INIT_CWD. */
export function getCallerDirectory(): string {
  return process.env.INIT_CWD ?? process.cwd();
}

/** Aborts on Ctrl-C or termination, in place of exiting, so that the script can clean up. */
export function createInterruptSignal(): AbortSignal {
  const abortController = new AbortController();
  for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signalName, () => abortController.abort());
  }
  return abortController.signal;
}
