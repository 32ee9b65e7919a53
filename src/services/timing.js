export function delay(durationMs) {
  return new Promise(resolve => setTimeout(resolve, durationMs));
}

/** Settles as `promise` does, or rejects with `timeoutError` after `timeoutMs`. */
export function withTimeout(promise, timeoutMs, timeoutError) {
  let timer;
  const timeout = new Promise((_, reject) => {
    timer = setTimeout(() => reject(timeoutError), timeoutMs);
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
}
