import { createHash } from 'node:crypto';

import { BRAND_COLOR } from '../../../domain/brand';
import type { Html } from './html';

const STYLE = `
  :root { --brand: ${BRAND_COLOR}; --wash: #FBEFF4; --heading: #04030F; --body: #333333; --hint: #646C73; --surface: #FFFFFF; }
  * { box-sizing: border-box; margin: 0; }
  body { min-height: 100vh; display: grid; align-content: center; justify-items: center; gap: 24px; padding: 32px 16px;
    font: 15px/22px system-ui, sans-serif; color: var(--surface); background: #16213E linear-gradient(160deg, #1A1A2E, #16213E, #3A2040); }
  header { display: grid; justify-items: center; gap: 12px; font-size: 28px; font-weight: 700; }
  header svg { width: 80px; height: 80px; }
  main { width: 100%; max-width: 488px; display: grid; gap: 12px; padding: 24px; border-radius: 24px;
    color: var(--body); background: var(--surface); overflow-wrap: anywhere; }
  h1 { font-size: 24px; line-height: 30px; color: var(--heading); }
  h2 { margin-top: 12px; font-size: 18px; color: var(--brand); }
  code { padding: 16px 8px; border: 2px dashed var(--brand); border-radius: 12px; text-align: center;
    font: 700 26px system-ui, sans-serif; letter-spacing: 2px; color: var(--heading); user-select: all; }
  .hint { color: var(--hint); }
  .stores { display: flex; gap: 8px; }
  .button { flex: 1; padding: 16px; border: 0; border-radius: 12px; text-align: center; text-decoration: none;
    font: 600 16px/22px system-ui, sans-serif; color: var(--brand); background: var(--wash); cursor: pointer; }
  .filled { color: var(--surface); background: var(--brand); }
  footer a { display: inline-block; padding: 12px 8px; color: inherit; }
`;

const SCRIPT = `
  const copyButton = document.querySelector('[data-copied-label]');
  copyButton?.addEventListener('click', async () => {
    await navigator.clipboard.writeText(document.querySelector('code').textContent);
    copyButton.textContent = copyButton.dataset.copiedLabel;
  });
  document.querySelector('[data-auto-open="true"]')?.click();
`;

export const STYLE_ELEMENT: Html = { markup: `<style>${STYLE}</style>` };
export const SCRIPT_ELEMENT: Html = { markup: `<script>${SCRIPT}</script>` };

export const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  'img-src data:',
  `style-src ${toHashSource(STYLE)}`,
  `script-src ${toHashSource(SCRIPT)}`,
  "frame-ancestors 'none'",
].join('; ');

function toHashSource(content: string): string {
  return `'sha256-${createHash('sha256').update(content).digest('base64')}'`;
}
