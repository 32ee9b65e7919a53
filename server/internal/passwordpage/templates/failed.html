{{template "header" "Something went wrong"}}
<div class="tile failure"></div>
<h1>Something went wrong</h1>
<p>Amptap couldn’t finish that just now. Wait a moment, then try again.</p>
<a class="primary" href="">Try again</a>
{{template "footer"}}
