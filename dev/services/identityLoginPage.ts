const TEST_LOGINS = [
  { subject: 'amara', name: 'Dr. Amara Okafor' },
  { subject: 'jonas', name: 'Dr. Jonas Lindqvist' },
];

const STYLES = `
  :root { color-scheme: light dark; font: 17px/1.4 system-ui, sans-serif; }
  body { margin: 0; min-height: 100vh; display: grid; place-items: center; }
  main { box-sizing: border-box; width: min(100%, 420px); padding: 24px; }
  h1 { margin: 0; font-size: 1.6rem; }
  p, small { color: light-dark(#55595f, #b4b8be); }
  a { display: grid; margin-top: 12px; padding: 14px 18px; border: 1px solid #8886;
      border-radius: 14px; color: inherit; font-weight: 600; text-decoration: none; }
  a:hover, a:active { background: #8882; }
  small { font-weight: 400; }`;

export function getTestEmail(subject: string): string {
  return `${subject}@clinic.example`;
}

/** Each link repeats the authorization request with a `login_hint`. */
export function renderLoginPage(authorizationQuery: URLSearchParams): string {
  const links = TEST_LOGINS.map(({ subject, name }) => {
    // URLSearchParams percent-encodes quotes and angle brackets.
    const query = new URLSearchParams(authorizationQuery);
    query.set('login_hint', subject);
    const href = `?${query.toString().replaceAll('&', '&amp;')}`;
    return `<a href="${href}">${name} <small>${getTestEmail(subject)}</small></a>`;
  });

  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Sign in</title>
<style>${STYLES}</style>
<main>
  <h1>Choose a test login</h1>
  <p>Use the same login on two devices to sync them.</p>
  ${links.join('\n  ')}
</main>
</html>`;
}
