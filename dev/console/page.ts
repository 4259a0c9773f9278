import { BALLOT_MARK_PATH } from '@voter/palette';
import { wording } from '@voter/rules';
import { html, type Html } from '../../apps/case-service/src/infra/html/html';
import type { StandInService } from '../stand-in-service';
import { renderApplicants, renderSamples, renderStaff } from './demo-sections';
import { renderClock, renderMail, renderPushes } from './stand-in-sections';

export function renderConsolePage({ url, collaborators, mail, push, clock }: StandInService): Html {
  const { appUrl, backOfficeUrl } = collaborators.settings;
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Dev console</title>
        <link rel="icon" href="data:," />
        <link rel="stylesheet" href="/assets/page.css" />
        <script type="module" src="/assets/page-script.js"></script>
      </head>
      <body>
        <header>
          <p>
            <svg width="28" viewBox="0 0 24 24" fill="none" stroke-width="2" aria-hidden="true">
              <path d="${BALLOT_MARK_PATH}" stroke="var(--accent)" />
            </svg>
            ${wording.en.productName}
          </p>
        </header>
        <main>
          <h1>Dev console</h1>
          <p>
            Open the app and sign in with any e-mail address. Its code appears below, and no message
            leaves this computer.
          </p>
          <p class="actions">
            <a class="button primary" href="${appUrl}/" target="_blank">Open the app</a>
            <a class="button" href="${backOfficeUrl}/" target="_blank">Open the back office</a>
            <a class="button" href="${url}/openapi.json" target="_blank">OpenAPI document</a>
          </p>
          <div class="columns">${renderMail(mail.messages)} ${renderPushes(push.messages)}</div>
          ${renderStaff()} ${renderSamples()}
          <div class="columns">${renderApplicants()} ${renderClock(clock.now())}</div>
        </main>
      </body>
    </html>`;
}
