/* eslint-env browser */

const passwordInput = document.getElementById('password');
const showPasswordButton = document.getElementById('show-password');
const submitButton = document.querySelector('button[type="submit"]');

function setPasswordVisibility(isVisible) {
  passwordInput.type = isVisible ? 'text' : 'password';
  showPasswordButton.setAttribute('aria-pressed', String(isVisible));
}

showPasswordButton.hidden = false;
showPasswordButton.addEventListener('click', () => {
  setPasswordVisibility(passwordInput.type === 'password');
});

passwordInput.form.addEventListener('submit', () => {
  // A browser may keep a text field's value among its autofill suggestions.
  setPasswordVisibility(false);
  // A second tap would find the link used, and replace the success page.
  submitButton.disabled = true;
});

// Going back after a network error can restore the page as it was left.
window.addEventListener('pageshow', () => {
  submitButton.disabled = false;
});
