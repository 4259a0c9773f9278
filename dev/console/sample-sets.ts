import { mimeTypes } from '@voter/rules';
import {
  generatePerson,
  renderAddressProof,
  renderJustification,
  renderSignature,
} from '../samples';
import type { PhotoTier, SamplePerson } from '../samples';
import { renderCardPhoto } from '../samples/card-photos';

export interface SampleFile {
  name: string;
  label: string;
  mimeType: string;
  render: () => Promise<Buffer>;
}

export interface SampleSet {
  title: string;
  person: SamplePerson;
  cardPhotos: SampleFile[];
  documents: SampleFile[];
}

export const SAMPLE_SETS = [
  buildSampleSet('scan', 'Lives abroad, scanned card', 101, 'US'),
  buildSampleSet('phone', 'Votes early in Mexico, phone photo', 102, 'MX'),
  buildSampleSet('hard', 'Lives abroad, difficult photo', 103, 'ES'),
];

export function findSampleFile(name: string): SampleFile | undefined {
  const files = SAMPLE_SETS.flatMap(({ cardPhotos, documents }) => [...cardPhotos, ...documents]);
  return files.find((file) => file.name === name);
}

function buildSampleSet(tier: PhotoTier, title: string, seed: number, country: string): SampleSet {
  const person = generatePerson(seed, { country });
  const buildFile = (
    label: string,
    format: keyof typeof mimeTypes,
    render: SampleFile['render'],
  ): SampleFile => {
    const name = `${tier}-${label.toLowerCase().replaceAll(' ', '-')}.${format}`;
    let content: Promise<Buffer> | undefined;
    return { name, label, mimeType: mimeTypes[format], render: () => (content ??= render()) };
  };

  const documents = [
    buildFile('Proof of address', 'pdf', () => renderAddressProof(person)),
    buildFile('Signature', 'png', () => renderSignature(person)),
  ];
  if (country === 'MX') {
    documents.push(buildFile('Justification', 'pdf', () => renderJustification(person)));
  }
  const cardPhotos = [
    buildFile('Card front', 'jpeg', () => renderCardPhoto({ seed, person, tier }, 'front')),
    buildFile('Card back', 'jpeg', () => renderCardPhoto({ seed, person, tier }, 'back')),
  ];
  return { title, person, cardPhotos, documents };
}
