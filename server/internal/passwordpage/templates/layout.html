{{/* Takes the page's title. Asset paths are relative because PUBLIC_URL may have a path. */}}
{{define "header" -}}
<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <meta name="robots" content="noindex">
  <title>{{.}} · Amptap</title>
  <link rel="icon" href="assets/logo.svg">
  <link rel="stylesheet" href="assets/page.css">
</head>
<body>
  <header class="brand"><img src="assets/logo.svg" alt="" width="52" height="52">Amptap</header>
  <main>
{{- end}}

{{define "footer"}}
  </main>
</body>
</html>
{{- end}}
