import { FONT_PATH } from './font';
import { html } from './html';

export const logo = html`<svg role="img" aria-label="Folds" viewBox="-30 -30 160 160">
  <path d="M22 34 46 10v62L27.1 90.9A3 3 0 0 1 22 88.8Z" opacity=".62" />
  <path d="M46 10h35.8a3 3 0 0 1 2.1 5.1L67.3 31.7a8 8 0 0 1-5.6 2.3H22Z" />
  <path d="M46 44h23.8a3 3 0 0 1 2.1 5.1L55.3 65.7a8 8 0 0 1-5.6 2.3H22Z" />
</svg>`;

/** The app's own sign-in card, in the colours of LOOK.md. */
export const styles = html`<style>
  @font-face {
    font-family: Inter;
    font-weight: 100 900;
    font-display: fallback;
    src: url(${FONT_PATH});
  }
  :root {
    color-scheme: light dark;
    --page: #f8fafc;
    --card: #ffffff;
    --ink: #111827;
    --muted: #6b7280;
    --edge: #868e9c;
    --brand: #6d28d9;
    --danger: #b91c1c;
    --danger-tint: #fee2e2;
  }
  @media (prefers-color-scheme: dark) {
    :root {
      --page: #0f172a;
      --card: #1e293b;
      --ink: #f9fafb;
      --muted: #a8b3c4;
      --edge: #6b7a90;
      --brand: #c4b5fd;
      --danger: #fca5a5;
      --danger-tint: #54232b;
    }
  }
  * {
    box-sizing: border-box;
    margin: 0;
  }
  body {
    display: flex;
    min-height: 100svh;
    padding: 16px;
    background: var(--page);
    color: var(--ink);
    font:
      1rem/1.5 Inter,
      system-ui,
      sans-serif;
    overflow-wrap: anywhere;
  }
  main {
    display: grid;
    gap: 24px;
    width: min(100%, 400px);
    margin: auto;
    padding: 32px 24px;
    border-radius: 16px;
    background: var(--card);
    box-shadow:
      0 1px 2px #0f172a0f,
      0 4px 14px #0f172a0d;
  }
  header,
  footer {
    color: var(--muted);
    text-align: center;
    text-wrap: balance;
  }
  svg {
    width: 56px;
    margin-bottom: 8px;
    border-radius: 14px;
    background: linear-gradient(135deg, #7c3aed, #5b21b6);
    fill: #ffffff;
  }
  h1 {
    color: var(--ink);
    font-size: 1.5rem;
  }
  form {
    display: grid;
    gap: 16px;
  }
  label {
    font-size: 0.875rem;
    font-weight: 600;
  }
  input,
  button {
    width: 100%;
    min-height: 48px;
    padding: 8px 16px;
    border-radius: 12px;
    font: inherit;
  }
  input {
    margin-block: 4px;
    border: 1px solid var(--edge);
    background: none;
    color: inherit;
  }
  input[readonly] {
    background: var(--page);
    color: var(--muted);
  }
  input[aria-invalid] {
    border-color: var(--danger);
    outline-color: var(--danger);
  }
  :focus-visible {
    outline: 2px solid var(--brand);
    outline-offset: 2px;
  }
  input:focus-visible {
    outline-offset: -1px;
  }
  button {
    margin-top: 8px;
    border: 0;
    background: #7c3aed;
    color: #ffffff;
    font-weight: 600;
    cursor: pointer;
  }
  button:hover,
  button:active {
    background: #5b21b6;
  }
  a {
    display: inline-block;
    padding: 10px 4px;
    color: var(--brand);
    font-weight: 600;
  }
  .hint,
  .problem {
    color: var(--muted);
    font-size: 0.875rem;
  }
  .problem {
    color: var(--danger);
  }
  .banner {
    padding: 12px 16px;
    border-radius: 12px;
    background: var(--danger-tint);
  }
  footer {
    margin-block: -8px;
  }
</style>`;
