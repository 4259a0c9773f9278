/* global document, DOMParser, fetch, setInterval */
const REFRESH_INTERVAL_MS = 2000;

const findLiveElements = (root) => [...root.querySelectorAll('[data-live]')];
const servedMarkup = new Map(
  findLiveElements(document).map(({ id, innerHTML }) => [id, innerHTML]),
);

// Replaces only what changed on the server, so that a selection or an open message survives.
async function refreshPage() {
  const response = await fetch('/');
  const page = new DOMParser().parseFromString(await response.text(), 'text/html');
  for (const element of findLiveElements(page)) {
    if (servedMarkup.get(element.id) === element.innerHTML) continue;
    servedMarkup.set(element.id, element.innerHTML);
    document.getElementById(element.id).replaceWith(element);
  }
}

async function moveClock(dayCount) {
  const clock = await (await fetch('/clock')).json();
  const now = new Date(clock.now);
  now.setUTCDate(now.getUTCDate() + dayCount);
  await fetch('/clock', {
    method: 'PUT',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ now: dayCount === 0 ? null : now }),
  });
  await refreshPage();
}

for (const button of document.querySelectorAll('[data-days]')) {
  button.addEventListener('click', () => moveClock(Number(button.dataset.days)));
}
setInterval(refreshPage, REFRESH_INTERVAL_MS);
