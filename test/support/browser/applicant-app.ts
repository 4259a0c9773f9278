import { expect, type Page } from '@playwright/test';
import {
  describeTarget,
  isAbroad,
  splitDate,
  wording,
  type DocumentKind,
  type FieldPath,
  type Locale,
  type Modality,
} from '@voter/rules';
import { getCountryName } from '../../../apps/applicant/src/locales/country-names';
import { createTranslator } from '../../../apps/applicant/src/locales/translator';
import { generatePerson, renderAddressProof, renderJustification } from '../../../dev/samples';
import { createPdf } from '../files';

const titleKeys = {
  Home: 'home:title',
  Modality: 'newRequest:modality.title',
  CardPhotos: 'newRequest:cardPhotos.title',
  CardDetails: 'newRequest:cardDetails.title',
  PersonalData: 'newRequest:person.title',
  Address: 'newRequest:address.title.abroad',
  Documents: 'newRequest:documents.title',
  Review: 'newRequest:review.title',
  Confirmation: 'newRequest:confirmation.title',
};
type ScreenName = keyof typeof titleKeys;

/** From Home to the folio, in order. */
export const screenNames = Object.keys(titleKeys) as ScreenName[];

interface ApplicantAppOptions {
  locale?: Locale;
  modality?: Modality;
}

/** Drives the signed-in app by role and label, as an invented person. */
export function createApplicantApp(
  page: Page,
  { locale = 'es', modality = 'abroad_postal' }: ApplicantAppOptions = {},
) {
  const { t } = createTranslator(locale);
  const { targets, modalities, sexes } = wording[locale];
  const person = generatePerson(7, { country: isAbroad(modality) ? 'US' : 'MX', model: 'G' });

  /** Matches a button by its label, whatever subject follows it. */
  const getButton = (label: string) =>
    page
      .getByRole('button', { name: label, exact: true })
      .or(page.getByRole('button', { name: `${label}: ` }));
  const getField = (path: FieldPath) =>
    page.getByRole('textbox', {
      name: path === 'address.region' ? t('fields:regions.state') : targets[path],
    });
  const getSlot = (kind: DocumentKind) =>
    page.getByRole('group', { name: describeTarget(kind, modality, locale) });
  /** Earlier screens of the stack stay in the document, hidden. */
  const getText = (text: string | RegExp) => page.getByText(text).filter({ visible: true });

  function getTitle(screen: ScreenName) {
    const key = isAbroad(modality)
      ? titleKeys[screen]
      : titleKeys[screen].replace('abroad', 'domestic');
    return page.getByRole('heading', { level: 1, name: t(key) });
  }

  async function attachFile(kind: DocumentKind, buffer: Buffer, source = 'files') {
    const chooser = page.waitForEvent('filechooser');
    await getSlot(kind)
      .getByRole('button', { name: t(`documents:sources.${source}`) })
      .click();
    await (
      await chooser
    ).setFiles({ name: 'document', mimeType: 'application/octet-stream', buffer });
  }

  async function waitForUpload(kind: DocumentKind) {
    await expect(
      getSlot(kind).getByText(t('documents:states.uploaded'), { exact: true }),
    ).toBeVisible();
  }

  async function chooseCountry(label: string, country: string) {
    await getButton(label).click();
    await page
      .getByRole('dialog')
      .getByRole('button', { name: getCountryName(country, locale) })
      .click();
  }

  /** Draws on the open signature pad. */
  async function drawSignature() {
    const pad = page.getByRole('dialog').getByRole('img', { name: t('documents:pad.area') });
    await pad.hover({ position: { x: 50, y: 80 } });
    const { x, y } = (await pad.boundingBox())!;
    await page.mouse.down();
    for (let step = 1; step <= 48; step++) {
      const angle = step * 0.52;
      const radius = 45 - step * 0.7;
      await page.mouse.move(
        x + 32 + step * 4 + 18 * Math.cos(angle),
        y + 80 - radius * Math.sin(angle),
      );
    }
    await page.mouse.up();
  }

  async function signOnScreen() {
    await getButton(t('documents:sources.pad')).click();
    await drawSignature();
    await getButton(t('documents:pad.confirm')).click();
  }

  const screenFillers = {
    async Modality() {
      await page.getByRole('radio', { name: modalities[modality] }).click();
    },
    // A PDF is never read, which keeps the card reader out of tests that are about something else.
    async CardPhotos() {
      await attachFile('card_front', await createPdf());
      await getButton(t('newRequest:cardPhotos.samePdf')).click();
    },
    async CardDetails() {
      const { birthDate, sex, ...typedValues } = person.card;
      for (const [name, value] of Object.entries(typedValues))
        await getField(`card.${name}`).fill(String(value));
      for (const [part, value] of Object.entries(splitDate(birthDate))) {
        await page.getByRole('textbox', { name: `: ${t(`fields:date.${part}`)}` }).fill(value);
      }
      await page.getByRole('radio', { name: sexes[sex], exact: true }).click();
    },
    async PersonalData() {
      await getField('person.populationCode').fill(person.populationCode);
      if (isAbroad(modality)) await chooseCountry(targets['person.residenceCountry'], 'US');
      await getField('person.phone').fill(person.phone.slice(-10));
    },
    async Address() {
      for (const name of ['street', 'number', 'city', 'region', 'postalCode']) {
        await getField(`address.${name}`).fill(person.address[name]);
      }
    },
    async Documents() {
      await attachFile('address_proof', await renderAddressProof(person));
      await signOnScreen();
      if (isAbroad(modality)) return;
      await getSlot('stay_proof').getByRole('checkbox').click();
      await attachFile('stay_proof', await renderJustification(person));
    },
  };

  /** Fills in the screen that is showing, and stays on it. */
  async function fillScreen(screen: ScreenName) {
    await screenFillers[screen]?.();
  }

  /** Presses the screen's main button, and waits for the next screen. */
  async function leaveScreen(screen: ScreenName) {
    const labelKey = { Home: 'home:start', Review: 'newRequest:review.submit' }[screen] ?? 'next';
    await getButton(t(labelKey)).click();
    await getTitle(screenNames[screenNames.indexOf(screen) + 1]).waitFor();
  }

  /** Completes every screen from `start`, which must be showing, until `target` shows. */
  async function advanceTo(target: ScreenName, start: ScreenName = 'Home') {
    for (const screen of screenNames.slice(
      screenNames.indexOf(start),
      screenNames.indexOf(target),
    )) {
      await fillScreen(screen);
      await leaveScreen(screen);
    }
  }

  /** Each write to the device's storage holds a lock until it is durable. */
  async function waitForSave() {
    await expect
      .poll(() => page.evaluate(() => navigator.locks.query()))
      .toEqual({ held: [], pending: [] });
  }

  const readFolio = () => getText(/^\w{3}-\w{3}-\w{3}$/).innerText();

  return {
    t,
    person,
    getButton,
    getField,
    getSlot,
    getText,
    getTitle,
    attachFile,
    waitForUpload,
    chooseCountry,
    drawSignature,
    signOnScreen,
    fillScreen,
    leaveScreen,
    advanceTo,
    waitForSave,
    readFolio,
  };
}
