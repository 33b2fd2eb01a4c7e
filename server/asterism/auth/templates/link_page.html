<!doctype html>
<html lang="en-GB">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <meta name="robots" content="noindex">
  {%- if app_link %}
  <meta http-equiv="refresh" content="0; url={{ app_link }}">
  {%- endif %}
  <title>Sign in to Asterism</title>
  <style>
    :root { --page: #f9fafb; --text: #111827; --secondary: #636b78; --primary: #4f46e5; --on-primary: #ffffff; }
    @media (prefers-color-scheme: dark) {
      :root { --page: #0b0f19; --text: #f3f4f6; --secondary: #9ca3af; --primary: #a5b4fc; --on-primary: #0b0f19; }
    }
    body { display: grid; place-items: center; min-height: 90vh; margin: 0; background: var(--page); color: var(--text); font: 1rem/1.4 -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif; }
    main { max-width: 22rem; padding: 24px; text-align: center; }
    h1 { margin: 20px 0 8px; font-size: 1.375rem; }
    p { margin: 0; color: var(--secondary); }
    a { display: block; margin: 24px 0; padding: 13px 16px; border-radius: 8px; background: var(--primary); color: var(--on-primary); font-weight: 600; text-decoration: none; }
    a:active { opacity: 0.8; }
    .hint { font-size: 0.875rem; }
  </style>
</head>
<body>
  <main>
    <svg aria-hidden="true" width="64" height="64" viewBox="0 0 64 64" fill="#ffffff">
      <rect width="64" height="64" rx="18" fill="#6366f1"/>
      <polyline points="19,43 28.5,21 45.5,36" fill="none" stroke="#ffffff" stroke-width="2.25"/>
      <circle cx="19" cy="43" r="4.5"/>
      <circle cx="28.5" cy="21" r="5.5"/>
      <circle cx="45.5" cy="36" r="4.5"/>
    </svg>
    {%- if app_link %}
    <h1>Finish signing in</h1>
    <p>If the app doesn&rsquo;t open by itself, tap the button.</p>
    <a href="{{ app_link }}">Open Asterism</a>
    <p class="hint">This link works only on the phone where you asked to sign in. If that is another device, enter the 6&#8209;digit code from the e&#8209;mail there.</p>
    {%- else %}
    <h1>This link is incomplete</h1>
    <p>Open it again from the e&#8209;mail, or enter the 6&#8209;digit code in the app.</p>
    {%- endif %}
  </main>
</body>
</html>
