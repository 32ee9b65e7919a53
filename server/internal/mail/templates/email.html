<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <title>{{.Subject}}</title>
  {{/* Some mail clients drop style sheets, so the light theme is inline. */}}
  <style>
    @media (prefers-color-scheme: dark) {
      .page { background: #151311 !important; }
      .card { background: #211e1b !important; border-color: #35302b !important; }
      .divided { border-color: #35302b !important; }
      .text { color: #f5f2ee !important; }
      .secondary { color: #aba39a !important; }
      .link { color: #ffa968 !important; }
    }
  </style>
</head>
<body class="page" style="margin: 0; background: #f6f4f1;">
  <table class="page" role="presentation" width="100%" cellpadding="0" cellspacing="0" style="background: #f6f4f1;">
    <tr>
      <td align="center" style="padding: 32px 16px;">
        <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width: 480px; table-layout: fixed; font-family: Inter, -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif; text-align: left; overflow-wrap: break-word;">
          <tr>
            <td style="padding-bottom: 24px;">
              <img src="cid:logo@amptap" alt="" width="40" height="40" style="vertical-align: middle;">
              <span class="text" style="padding-left: 8px; color: #1c1917; font-size: 22px; font-weight: 700; vertical-align: middle;">Amptap</span>
            </td>
          </tr>
          <tr>
            <td class="card" style="padding: 24px; border: 1px solid #e4dfd8; border-radius: 16px; background: #ffffff;">
              <h1 class="text" style="margin: 0 0 12px; color: #1c1917; font-size: 22px; line-height: 28px;">{{.Subject}}</h1>
              <p class="text" style="margin: 0 0 24px; color: #1c1917; font-size: 15px; line-height: 22px;">{{.Introduction}}</p>
              <a href="{{.Link}}" style="display: block; padding: 15px 16px; border-radius: 14px; background: #f98a3c; color: #1c1917; font-size: 17px; font-weight: 600; line-height: 22px; text-align: center; text-decoration: none;">{{.ButtonLabel}}</a>
              <p class="secondary" style="margin: 12px 0 24px; color: #6b635b; font-size: 13px; line-height: 18px; text-align: center;">{{.Validity}}</p>
              <p class="secondary divided" style="margin: 0; padding-top: 16px; border-top: 1px solid #e4dfd8; color: #6b635b; font-size: 13px; line-height: 18px;">
                Button not working? Open this address:<br>
                <a class="link" href="{{.Link}}" style="color: #a8440a; word-break: break-all;">{{.Link}}</a>
              </p>
            </td>
          </tr>
          <tr>
            <td class="secondary" style="padding: 16px 24px 0; color: #6b635b; font-size: 13px; line-height: 18px; text-align: center;">{{.Footnote}}</td>
          </tr>
        </table>
      </td>
    </tr>
  </table>
</body>
</html>
