/** Chromium logs this line itself for every 4xx and 5xx response. */
const HTTP_STATUS_LINE =
  /^Failed to load resource: the server responded with a status of [45]\d\d/;

/** Collects the console errors and uncaught exceptions of `page`. */
export function watchConsoleErrors(page) {
  const allowedPatterns = [HTTP_STATUS_LINE];
  const errorTexts = [];

  page.on('pageerror', error => errorTexts.push(error.stack ?? error.message));
  page.on('console', message => {
    if (message.type() === 'error') {
      errorTexts.push(message.text());
    }
  });

  return {
    allowPattern: pattern => allowedPatterns.push(pattern),
    getUnexpectedErrors: () =>
      errorTexts.filter(
        text => !allowedPatterns.some(pattern => pattern.test(text)),
      ),
  };
}
