/** Suspends the next call of an async method until the returned function is called. */
export function delayNextCall(target, methodName) {
  const method = target[methodName].bind(target);
  let resumeCall;
  const resumed = new Promise(resolve => {
    resumeCall = resolve;
  });
  jest
    .spyOn(target, methodName)
    .mockImplementationOnce((...args) => resumed.then(() => method(...args)));
  return resumeCall;
}
