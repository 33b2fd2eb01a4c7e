<!doctype html>
{#- Mail clients need table layout and inline styles. The colours are those of LOOK.md. #}
<html lang="en-GB">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <meta name="format-detection" content="telephone=no">
  <title>Sign in to Asterism</title>
  <style>
    @media (prefers-color-scheme: dark) {
      .page { background: #0b0f19 !important; }
      .card { background: #161b28 !important; border-color: #2a3245 !important; color: #f3f4f6 !important; }
      .code { background: #23264a !important; }
      .brand { color: #a5b4fc !important; }
      .button { background: #a5b4fc !important; color: #0b0f19 !important; }
      .secondary { color: #9ca3af !important; }
    }
  </style>
</head>
<body class="page" style="margin: 0; background: #f9fafb;">
  <table role="presentation" width="100%" cellpadding="0" cellspacing="0">
    <tr>
      <td align="center" style="padding: 32px 16px;">
        <table role="presentation" width="100%" cellpadding="0" cellspacing="0"
          style="max-width: 440px; font: 16px/22px -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;">
          <tr>
            <td class="brand" style="padding: 0 24px 16px; color: #4f46e5; font-size: 18px; font-weight: 700;">Asterism</td>
          </tr>
          <tr>
            <td class="card" style="padding: 24px; background: #ffffff; border: 1px solid #e5e7eb; border-radius: 12px; color: #111827;">
              <h1 style="margin: 0 0 8px; font-size: 22px; line-height: 28px;">Your sign-in code</h1>
              <p style="margin: 0 0 16px;">Enter this code in the app.</p>
              <p class="code" style="margin: 0 0 24px; padding: 16px 0 16px 8px; background: #eef2ff; border-radius: 8px; font-size: 32px; line-height: 40px; font-weight: 700; letter-spacing: 8px; text-align: center;">{{ mail.code }}</p>
              <p style="margin: 0 0 16px;">Or tap the button on the phone where you asked to sign in.</p>
              <a class="button" href="{{ mail.link }}"
                style="display: block; padding: 13px 16px; background: #4f46e5; border-radius: 8px; color: #ffffff; font-weight: 600; text-align: center; text-decoration: none;">Sign in to Asterism</a>
              <p class="secondary" style="margin: 24px 0 0; color: #636b78; font-size: 14px; line-height: 20px;">
                The code and the button work once and expire in {{ lifetime_minutes }} minutes. Never share them with anyone.
              </p>
            </td>
          </tr>
          <tr>
            <td class="secondary" style="padding: 16px 24px 0; color: #636b78; font-size: 14px; line-height: 20px;">
              If you didn&rsquo;t ask to sign in, you can ignore this e&#8209;mail.
            </td>
          </tr>
        </table>
      </td>
    </tr>
  </table>
</body>
</html>
