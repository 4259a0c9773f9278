import type { Submission } from '@voter/contract';
import { addMilliseconds, DAY_MS } from '@voter/rules';
import type { DocumentKind, ObservationReason, Target } from '@voter/rules';
import {
  generatePerson,
  renderAddressProof,
  renderJustification,
  renderSignature,
  toRequestFields,
} from '../samples';
import { renderCardPhoto, renderPlainCard } from '../samples/card-photos';
import type { DemoCase, DemoDefect } from './cases';

const DOCUMENT_AGE_MS = 40 * DAY_MS;
const OLD_PROOF_AGE_MS = 240 * DAY_MS;

interface DemoObservation {
  target: Target;
  reasonCode: ObservationReason;
  /** The reviewer's internal note. */
  note: string;
  reply: string;
}

const OBSERVATIONS: Partial<Record<DemoDefect, DemoObservation>> = {
  old_proof: {
    target: 'address_proof',
    reasonCode: 'too_old',
    note: 'El domicilio coincide; solo falta un recibo reciente.',
    reply: 'Les mando el recibo de luz más reciente.',
  },
  other_signature: {
    target: 'signature',
    reasonCode: 'signature_differs',
    note: 'La firma lleva otro nombre. Quizá firmó quien le ayudó.',
    reply: 'Había firmado un familiar por mí. Esta sí es mi firma.',
  },
  blurred_card: {
    target: 'card_front',
    reasonCode: 'unreadable',
    note: 'El reverso sí se lee y coincide con lo capturado.',
    reply: 'Ahora la escaneé en la biblioteca.',
  },
  mistyped_population_code: {
    target: 'person.populationCode',
    reasonCode: 'data_differs',
    note: 'Solo cambia el último dígito de la CURP.',
    reply: 'Me equivoqué al escribirla. Ya la corregí, gracias.',
  },
  mistyped_postal_code: {
    target: 'address.postalCode',
    reasonCode: 'data_differs',
    note: 'Al código postal le falta un carácter; en el recibo está completo.',
    reply: 'Ya puse el código postal completo.',
  },
};

export function getDemoObservation({ defect }: DemoCase): DemoObservation {
  const observation = defect && OBSERVATIONS[defect];
  if (!observation) throw new RangeError(`No demo observation for defect ${String(defect)}`);
  return observation;
}

export function buildDemoFields({
  person,
  defect,
}: DemoCase): Pick<Submission, 'card' | 'person' | 'address'> {
  const fields = toRequestFields(person);
  if (defect === 'mistyped_cic') fields.card.cic = changeLastDigit(person.card.cic);
  if (defect === 'mistyped_population_code') {
    fields.person.populationCode = changeLastDigit(person.populationCode);
  }
  if (defect === 'mistyped_postal_code') {
    fields.address.postalCode = person.address.postalCode.slice(0, -1);
  }
  return fields;
}

export function renderDemoDocument(
  { seed, person, householder, defect }: DemoCase,
  kind: DocumentKind,
  now: Date,
): Promise<Buffer> {
  const issuedAt = addMilliseconds(
    now,
    defect === 'old_proof' ? -OLD_PROOF_AGE_MS : -DOCUMENT_AGE_MS,
  );
  switch (kind) {
    case 'card_front':
      return defect === 'blurred_card'
        ? renderCardPhoto({ seed, person, defect: 'blurred', longSide: 800 }, 'front')
        : renderPlainCard(seed, person, 'front');
    case 'card_back':
      return renderPlainCard(seed, person, 'back');
    case 'address_proof': {
      // The format follows the householder, so that a shared proof is the same file.
      const format = Number(householder.card.cic) % 3 === 0 ? 'jpeg' : 'pdf';
      return renderAddressProof(householder, { format, issuedAt });
    }
    case 'stay_proof':
      return renderJustification(person, { issuedAt });
    case 'signature':
      return renderSignature(defect === 'other_signature' ? generatePerson(-seed) : person);
  }
}

function changeLastDigit(code: string): string {
  return `${code.slice(0, -1)}${(Number(code.at(-1)) + 1) % 10}`;
}
