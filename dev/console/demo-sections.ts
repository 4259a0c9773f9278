import { staffRoles, type StaffRole } from '@voter/rules';
import { html, type Html } from '../../apps/case-service/src/infra/html/html';
import { planDemoCases, type DemoAction } from '../demo/cases';
import { DEMO_STAFF, generateAuthenticatorCode } from '../demo/staff';
import { formatAddressLines } from '../samples/residences';
import { SAMPLE_SETS, type SampleFile, type SampleSet } from './sample-sets';

const APPLICANT_LABELS: [lastAction: DemoAction, label: string][] = [
  ['submit', 'Submitted'],
  ['observe', 'Observed'],
  ['accept', 'Accepted'],
  ['reject', 'Rejected'],
];

export function renderStaff(): Html {
  return html`<section>
    <h2>Demo staff</h2>
    <p class="hint">For the back office. A code works once, and changes every 30 seconds.</p>
    <div class="columns">${staffRoles.map(renderStaffMember)}</div>
  </section>`;
}

export function renderSamples(): Html {
  return html`<section>
    <h2>Sample cards and documents</h2>
    <p class="hint">Three invented people. Download their files and attach them in the app.</p>
    <div class="columns">${SAMPLE_SETS.map(renderSampleSet)}</div>
  </section>`;
}

export function renderApplicants(): Html {
  const cases = planDemoCases(new Date());
  const rows = APPLICANT_LABELS.map(([lastAction, label]) => {
    const example = cases.findLast(({ steps }) => steps.at(-1)?.action === lastAction);
    return html`<li>
      <div><code>${example?.person.email}</code></div>
      ${label}
    </li>`;
  });
  return html`<section>
    <h2>Demo applicants</h2>
    <p class="hint">Sign in to the app as one of these to see their request.</p>
    <ul class="rows">
      ${rows}
    </ul>
  </section>`;
}

function renderStaffMember(role: StaffRole): Html {
  const member = DEMO_STAFF[role];
  return html`<div>
    <h3>${member.name}, ${role}</h3>
    <dl>
      <dt>E-mail</dt>
      <dd><code>${member.email}</code></dd>
      <dt>Password</dt>
      <dd><code>${member.password}</code></dd>
      <dt>Code</dt>
      <dd id="${role}-code" data-live>
        <code class="code">${generateAuthenticatorCode(member)}</code>
      </dd>
      <dt>Secret</dt>
      <dd><code class="secret">${member.authenticatorSecret}</code></dd>
    </dl>
  </div>`;
}

function renderSampleSet({ title, person, cardPhotos, documents }: SampleSet): Html {
  const renderPhoto = ({ name, label }: SampleFile): Html =>
    html`<a href="/samples/${name}" download><img src="/samples/${name}" alt="" />${label}</a>`;
  const renderDocument = ({ name, label }: SampleFile): Html =>
    html`<a href="/samples/${name}" download>${label}</a>`;

  return html`<div>
    <h3>${title}</h3>
    <div class="files">${cardPhotos.map(renderPhoto)} ${documents.map(renderDocument)}</div>
    <dl>
      <dt>Phone</dt>
      <dd><code>${person.phone}</code></dd>
      <dt>Address</dt>
      <dd>${formatAddressLines(person.address).join(', ')}</dd>
    </dl>
  </div>`;
}
