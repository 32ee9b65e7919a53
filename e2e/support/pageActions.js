import {expect} from '@playwright/test';

/** `scope` is a page or a locator. */
export function pressButton(scope, name) {
  return scope.getByRole('button', {name, exact: true}).click();
}

export function getField(page, name) {
  return page.getByRole('textbox', {name, exact: true});
}

/** Ignores the screens below the top one, which stay in the DOM. */
export function getVisibleText(page, text) {
  return page.getByText(text, {exact: true}).filter({visible: true});
}

export function expectHeading(page, name) {
  return expect(page.getByRole('heading', {name})).toBeVisible();
}
