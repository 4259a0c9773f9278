import { html, type Html } from '../../apps/case-service/src/infra/html/html';
import { findSignInCode } from '../sign-in-code';
import type { CaughtMail } from '../stand-ins/mail-catcher';
import type { CaughtPush } from '../stand-ins/push-service';

const MAX_ROWS = 8;

export function renderMail(messages: CaughtMail[]): Html {
  return html`<section id="mail" data-live>
    <h2>Caught mail</h2>
    ${renderNewest(messages, renderMailRow, 'No mail yet. Ask for a sign-in code in the app.')}
    ${messages.length > MAX_ROWS && html`<a href="/mail">All messages, as JSON</a>`}
  </section>`;
}

export function renderPushes(messages: CaughtPush[]): Html {
  const emptyText = 'No pushes yet. Turn notifications on, then review a request.';
  return html`<section id="pushes" data-live>
    <h2>Caught pushes</h2>
    ${renderNewest(messages, renderPushRow, emptyText)}
    ${messages.length > MAX_ROWS && html`<a href="/push">All pushes, as JSON</a>`}
  </section>`;
}

export function renderClock(now: Date): Html {
  return html`<section>
    <h2>Clock</h2>
    <p class="hint">Deadlines follow this clock. Moving it runs the jobs that fall due.</p>
    <p id="clock" data-live>
      <strong>${now.toLocaleString('en', { dateStyle: 'full', timeStyle: 'short' })}</strong>
    </p>
    <p class="actions">
      <button class="button" data-days="1">+1 day</button>
      <button class="button" data-days="7">+7 days</button>
      <button class="button" data-days="30">+30 days</button>
      <button class="button" data-days="0">Real time</button>
    </p>
  </section>`;
}

function renderNewest<Item>(
  items: Item[],
  renderRow: (item: Item, index: number) => Html,
  emptyText: string,
): Html {
  if (items.length === 0) return html`<p class="empty">${emptyText}</p>`;
  const newest = [...items.entries()].slice(-MAX_ROWS).reverse();
  return html`<ul class="rows">
    ${newest.map(([index, item]) => renderRow(item, index))}
  </ul>`;
}

function renderMailRow(message: CaughtMail, index: number): Html {
  const code = findSignInCode(message);
  const time = new Date(message.receivedAt).toLocaleTimeString('en');
  return html`<li>
    <div>
      <a href="/mail/${String(index)}" target="_blank"><strong>${message.subject}</strong></a>
      <div class="hint">${message.to} · ${time}</div>
    </div>
    ${code && html`<code class="code">${code}</code>`}
  </li>`;
}

function renderPushRow({ title, body, data }: CaughtPush): Html {
  return html`<li>
    <div>
      <strong>${title}</strong>
      <div>${body}</div>
      <code class="hint">${JSON.stringify(data)}</code>
    </div>
  </li>`;
}
