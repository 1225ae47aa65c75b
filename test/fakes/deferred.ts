/** A promise that a test settles, to hold a call open. Node 20 lacks `Promise.withResolvers`. */
export function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise((resolve, reject) => Object.assign(deferred, { resolve, reject }));
  return deferred;
}
