const passwordInput = document.getElementById('password');
const passwordToggle = document.getElementById('password-toggle');

if (passwordToggle) {
  passwordToggle.hidden = false;
  passwordToggle.addEventListener('click', () => {
    const isVisible = passwordInput.type === 'password';
    passwordInput.type = isVisible ? 'text' : 'password';
    passwordToggle.setAttribute('aria-pressed', String(isVisible));
  });
}

// A second submission would find the link used and replace the confirmation with a refusal.
document.querySelector('form')?.addEventListener('submit', (event) => {
  event.submitter?.setAttribute('disabled', '');
});
window.addEventListener('pageshow', () => {
  document.querySelector('button[disabled]')?.removeAttribute('disabled');
});
