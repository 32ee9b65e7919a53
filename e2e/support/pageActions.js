// `scope` is a page, a frame or a locator.

export function pressButton(scope, name) {
  return scope.getByRole('button', {name, exact: true}).click();
}

export function getField(scope, name) {
  return scope.getByRole('textbox', {name, exact: true});
}

export function getHeading(scope, name) {
  return scope.getByRole('heading', {name, exact: true});
}

/** Matches an accessible name that starts with `name` and a comma. */
export function getRow(scope, name) {
  return scope.getByRole('button', {name: new RegExp(`^${name},`)});
}

/** Ignores the screens below the top one, which stay in the DOM. */
export function getVisibleText(scope, text) {
  return scope.getByText(text, {exact: true}).filter({visible: true});
}
