{{template "header" "Password set"}}
<div class="tile success"></div>
<h1>Password set</h1>
{{if .InvitePending}}
  <p>You’ve joined {{.CompanyName}}.</p>
{{else}}
  <p>You’ve been signed out on every phone.</p>
{{end}}
<section class="card">
  <h2>Next, sign in on your phone</h2>
  <p>Open the Amptap app and enter <strong>{{.Email}}</strong> with your new password.</p>
</section>
{{template "footer"}}
