let areErrorsAllowed = false;

/** Fails each test that calls console.error without allowConsoleErrors. */
export function forbidConsoleErrors() {
  let errorSpy;

  beforeEach(() => {
    areErrorsAllowed = false;
    errorSpy = jest.spyOn(console, 'error');
  });

  afterEach(() => {
    const unexpectedCalls = areErrorsAllowed ? [] : errorSpy.mock.calls;
    expect(unexpectedCalls).toEqual([]);
  });
}

/** For a test of an error that React or the app logs. */
export function allowConsoleErrors() {
  areErrorsAllowed = true;
  console.error.mockImplementation(() => {});
}
