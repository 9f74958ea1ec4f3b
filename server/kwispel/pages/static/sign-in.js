// The token is in the URL fragment, which a browser never sends, so only a script can forward it.
const hasToken = new URLSearchParams(location.hash.slice(1)).has('token');

document.getElementById('valid-link').hidden = !hasToken;
document.getElementById('incomplete-link').hidden = hasToken;
for (const link of document.querySelectorAll('#open-app, header nav a')) {
  link.href += location.hash;
}
