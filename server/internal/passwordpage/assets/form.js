/* eslint-env browser */

const passwordInput = document.getElementById('password');
const showPasswordButton = document.getElementById('show-password');

showPasswordButton.hidden = false;
showPasswordButton.addEventListener('click', () => {
  const shouldShow = passwordInput.type === 'password';
  passwordInput.type = shouldShow ? 'text' : 'password';
  showPasswordButton.setAttribute('aria-pressed', String(shouldShow));
});

// A second tap would find the link used, and replace the success page.
passwordInput.form.addEventListener('submit', event => {
  event.submitter.disabled = true;
});
