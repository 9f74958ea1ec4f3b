@font-face {
  font-family: Nunito;
  font-display: swap;
  src: url('fonts/nunito-400.woff2') format('woff2');
}

@font-face {
  font-family: Nunito;
  font-weight: 800;
  font-display: swap;
  src: url('fonts/nunito-800.woff2') format('woff2');
}

/* The app's design tokens. */
:root {
  --primary: #825500;
  --primary-container: #faf3e6;
  --on-primary-container: #633f00;
  --primary-tint: #f4e3bf;
  --surface: #ffffff;
  --inset: #f3f4f6;
  --text: #111827;
  --text-secondary: #374151;
  --text-caption: #6b7280;
  --border: #d1d5db;
  --divider: #e5e7eb;
  --error: #c91d1d;
  --error-fill: #fee2e2;
  --success: #15803d;
  --success-fill: #f0faf1;
  --unverified: #92400e;
  --unverified-fill: #fff5e0;
  --star: #fbbf24;
  --accent: var(--primary);
  --accent-fill: var(--primary-container);
}

.offleash_zone {
  --accent: #2b7a34;
  --accent-fill: #e6f3e7;
}
.dog_beach {
  --accent: #0e7490;
  --accent-fill: #e0f3f7;
}
.hospitality {
  --accent: #c2410c;
  --accent-fill: #ffede3;
}
.water_point {
  --accent: #2563eb;
  --accent-fill: #e8f0fe;
}
.wash_area {
  --accent: #7c3aed;
  --accent-fill: #f1eafe;
}
.shop {
  --accent: #be185d;
  --accent-fill: #fce8f1;
}
.destructive {
  --accent: var(--error);
  --accent-fill: var(--error-fill);
}
.verified,
.success {
  --accent: var(--success);
  --accent-fill: var(--success-fill);
}
.unverified {
  --accent: var(--unverified);
  --accent-fill: var(--unverified-fill);
}

* {
  box-sizing: border-box;
}
[hidden] {
  display: none !important;
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

body {
  max-width: 36rem;
  margin: 0 auto;
  padding: 0 16px 24px;
  background: var(--primary-container);
  color: var(--text-secondary);
  font:
    1rem/1.5 Nunito,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

h1,
h2 {
  color: var(--text);
  line-height: 1.25;
}
h1 {
  margin: 0 0 8px;
  font-size: 1.5rem;
}
h2 {
  margin: 24px 0 8px;
  font-size: 1.0625rem;
}
p,
ul {
  margin: 0 0 12px;
}
ul {
  padding-left: 20px;
}
li + li {
  margin-top: 6px;
}
li::marker {
  color: var(--primary);
}
a {
  color: var(--primary);
}

header,
nav {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
}
header {
  justify-content: space-between;
  padding: 12px 0;
}
nav a {
  display: grid;
  place-items: center;
  min-width: 44px;
  min-height: 44px;
  font-size: 0.875rem;
}
header nav a {
  border-radius: 22px;
  font-weight: 800;
  text-decoration: none;
}
header nav a[aria-current] {
  background: var(--primary-tint);
  color: var(--on-primary-container);
}
footer nav {
  justify-content: center;
  column-gap: 20px;
  margin-top: 12px;
}

.brand {
  display: flex;
  align-items: center;
  gap: 4px;
  color: var(--primary);
  font-size: 1.375rem;
  font-weight: 800;
}
.card {
  overflow: hidden;
  border: 1px solid var(--primary-tint);
  border-radius: 16px;
  background: var(--surface);
}
.content {
  padding: 24px 20px;
}
.content > :last-child {
  margin-bottom: 0;
}
.centered {
  text-align: center;
}
.caption {
  color: var(--text-caption);
  font-size: 0.875rem;
}
.description {
  white-space: pre-line;
}

.icon {
  flex: none;
  width: 1.125em;
  height: 1.125em;
  fill: none;
  stroke: var(--accent);
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.emblem {
  display: inline-grid;
  place-items: center;
  width: 80px;
  height: 80px;
  margin-bottom: 16px;
  border-radius: 50%;
  background: var(--accent-fill);
  font-size: 32px;
}
.hero {
  display: grid;
  place-items: center;
  width: 100%;
  aspect-ratio: 2;
  background: var(--accent-fill);
  font-size: 64px;
}
img.hero {
  aspect-ratio: 3 / 2;
  object-fit: cover;
}
.hero .icon {
  stroke-width: 1.5;
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
}
.rating {
  margin-left: 6px;
}
.rating .icon {
  fill: var(--star);
  stroke: var(--star);
}

.badge {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  padding: 2px 10px;
  border-radius: 999px;
  background: var(--accent-fill);
  color: var(--accent);
  font-size: 0.8125rem;
  font-weight: 800;
}
.badge.unverified {
  border: 1px dashed;
}

.button {
  display: grid;
  place-items: center;
  width: 100%;
  min-height: 48px;
  margin: 20px 0 12px;
  padding: 8px 16px;
  border: 1px solid transparent;
  border-radius: 8px;
  background: var(--primary);
  color: var(--surface);
  font: inherit;
  font-weight: 800;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button:hover,
.button:active {
  filter: brightness(0.92);
}
.button.destructive {
  background: var(--error);
}
.button.secondary {
  flex: 1;
  width: auto;
  margin: 0;
  padding: 8px;
  border-color: var(--border);
  background: var(--surface);
  color: var(--text);
}

.stores {
  margin-top: 20px;
  padding-top: 16px;
  border-top: 1px solid var(--divider);
}

label {
  display: block;
  margin: 24px 0 6px;
  color: var(--text);
  font-weight: 800;
  text-align: left;
}
input {
  width: 100%;
  min-height: 48px;
  padding: 0 12px;
  border: 1px solid var(--border);
  border-radius: 8px;
  color: var(--text);
  font: inherit;
}
input:focus-visible {
  outline-offset: -1px;
}
input[aria-invalid] {
  border-color: var(--error);
  outline-color: var(--error);
}
input.code {
  font-size: 1.5rem;
  font-weight: 800;
  letter-spacing: 0.3em;
  text-align: center;
}
.error {
  margin: 6px 0 0;
  color: var(--error);
  font-size: 0.875rem;
  text-align: left;
}
