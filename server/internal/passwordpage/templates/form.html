{{template "header" "Set your password"}}
{{if .Owner.InvitePending}}
  <h1>Join {{.Owner.CompanyName}}</h1>
  <p>Add your name and choose a password.</p>
{{else}}
  <h1>Reset your password</h1>
  <p>Setting a new one signs you out on every phone.</p>
{{end}}

{{/* Without an action, the form posts to this URL, token included. */}}
<form method="post">
  <div>
    <label for="email">Email</label>
    <input id="email" type="email" autocomplete="username" value="{{.Owner.Email}}" readonly>
  </div>

  {{if .Owner.InvitePending}}
    <div>
      <label for="name">Your name</label>
      <input id="name" name="name" value="{{.Name}}" autocomplete="name" autocapitalize="words" required
        aria-describedby="name-message" {{if .NameError}}aria-invalid="true" autofocus{{end}}>
      <p id="name-message" class="{{if .NameError}}error{{else}}hint{{end}}">
        {{- or .NameError "Your team sees it in each site’s history" -}}
      </p>
    </div>
  {{end}}

  <div>
    <label for="password">New password</label>
    <div class="password">
      <input id="password" name="password" type="password" autocomplete="new-password" autocapitalize="none"
        spellcheck="false" required aria-describedby="password-message"
        {{if .PasswordError}}aria-invalid="true" autofocus{{end}}>
      <button id="show-password" type="button" aria-label="Show password" aria-pressed="false" hidden></button>
    </div>
    <p id="password-message" class="{{if .PasswordError}}error{{else}}hint{{end}}">
      {{- or .PasswordError "At least 10 characters" -}}
    </p>
  </div>

  <button class="primary" type="submit">Set password</button>
</form>
<script type="module" src="assets/form.js"></script>
{{template "footer"}}
