/* The colours and measures are the app's design tokens. */

@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url('inter-latin.woff2');
}
@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url('inter-cyrillic.woff2');
  unicode-range: U+0400-04FF;
}

:root {
  --screen: #f8fafc;
  --surface: #ffffff;
  --input: #edeff3;
  --divider: #e5e7eb;
  --control: #767d8a;
  --text: #111827;
  --secondary: #4b5563;
  --muted: #606877;
  --accent: #f16706;
  --brand-fill: #cc4a02;
  --brand-text: #b4460a;
  --brand-tint: #feeee3;
  --danger: #be1b1b;
  --green: #136f35;
  --green-tint: #dcfce7;
  --amber: #8a5200;
  --amber-tint: #fef3c7;
}

@media (prefers-color-scheme: dark) {
  :root {
    --screen: #111827;
    --surface: #1f2937;
    --input: #2b3648;
    --divider: #374151;
    --control: #808a9a;
    --text: #f9fafb;
    --secondary: #d1d5db;
    --muted: #a8b0bd;
    --brand-text: #fb923c;
    --brand-tint: #3f2a1e;
    --danger: #fc8c8c;
    --green: #4ade80;
    --green-tint: #14351f;
    --amber: #fbbf24;
    --amber-tint: #3d2e0a;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

body {
  display: grid;
  min-height: 100dvh;
  padding: 32px 20px;
  place-items: center;
  background: var(--screen);
  color: var(--text);
  font:
    1rem/1.375 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

main {
  display: grid;
  width: 100%;
  max-width: 400px;
  gap: 24px;
}

header {
  display: grid;
  gap: 8px;
  justify-items: center;
  text-align: center;
}

header p {
  color: var(--secondary);
}

h1 {
  font-size: 1.75rem;
  line-height: 1.2;
  letter-spacing: -0.01em;
  text-wrap: balance;
}

.icon {
  width: 20px;
  height: 20px;
  fill: none;
  stroke: currentColor;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 2;
}

.picture {
  display: grid;
  width: 72px;
  height: 72px;
  margin-bottom: 12px;
  place-items: center;
}

.picture .icon {
  width: 34px;
  height: 34px;
}

.picture.success {
  border-radius: 50%;
  background: var(--green-tint);
  color: var(--green);
}

.picture.warning {
  border-radius: 50%;
  background: var(--amber-tint);
  color: var(--amber);
}

form {
  display: grid;
  gap: 16px;
}

.field,
section {
  display: grid;
  gap: 6px;
}

label {
  color: var(--secondary);
  font-size: 0.875rem;
  font-weight: 600;
}

input,
select {
  width: 100%;
  min-height: 52px;
  padding: 0 16px;
  border: 1px solid var(--control);
  border-radius: 14px;
  appearance: none;
  background: var(--surface);
  color: inherit;
  font: inherit;
  text-overflow: ellipsis;
}

input:focus-visible,
select:focus-visible {
  outline-offset: -1px;
}

input[readonly] {
  border-color: transparent;
  background: var(--input);
  color: var(--secondary);
}

input[aria-invalid='true'] {
  border-color: var(--danger);
}

.control {
  position: relative;
}

.control input,
.control select {
  padding-right: 52px;
}

.accessory {
  position: absolute;
  inset: 0 0 0 auto;
  display: grid;
  width: 52px;
  border: 0;
  border-radius: 14px;
  place-items: center;
  background: none;
  color: var(--muted);
}

span.accessory {
  pointer-events: none;
}

[aria-pressed='false'] .slash {
  display: none;
}

.note {
  color: var(--muted);
  font-size: 0.8125rem;
}

.note.error {
  color: var(--danger);
}

button {
  cursor: pointer;
}

.button {
  display: grid;
  min-height: 52px;
  padding: 8px 20px;
  border: 0;
  border-radius: 14px;
  place-items: center;
  background: var(--brand-fill);
  color: #ffffff;
  font: inherit;
  font-weight: 600;
  text-decoration: none;
}

form .button {
  margin-top: 8px;
}

.button.secondary {
  background: var(--brand-tint);
  color: var(--brand-text);
}

.button:active,
.button:disabled {
  opacity: 0.7;
}

dl {
  border: 1px solid var(--divider);
  border-radius: 14px;
  background: var(--surface);
}

dl div {
  padding: 10px 16px;
}

dl div + div {
  border-top: 1px solid var(--divider);
}

dt {
  color: var(--muted);
  font-size: 0.8125rem;
}

dd {
  user-select: all;
}

nav {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  margin-top: -8px;
}

nav a {
  padding: 13px 8px;
  color: var(--muted);
  font-size: 0.8125rem;
  text-decoration: none;
}

nav a[aria-current='true'] {
  color: var(--brand-text);
  font-weight: 600;
}
