{{template "header" "Link expired"}}
<div class="tile warning"></div>
<h1>This link has expired or was already used</h1>
<p>Each link works once. An invite lasts 7 days, and a password reset 1 hour.</p>
<section class="card">
  <h2>Already set your password?</h2>
  <p>Open the Amptap app and sign in.</p>
</section>
<section class="card">
  <h2>Need a new link?</h2>
  <p>Tap <strong>Forgot password?</strong> in the app and enter your email. This works for invites too.</p>
</section>
{{template "footer"}}
