export const propertyOptions = { seed: 2027, numRuns: 200 };

const registration = { opensAt: '2026-09-01T06:00:00Z', closesAt: '2027-02-21T06:00:00Z' };

export const election = {
  electionDate: '2027-06-06',
  retentionDate: '2028-06-06',
  minValidityYear: 2027,
  registrationOpensAt: registration.opensAt,
  registrationClosesAt: registration.closesAt,
  cancelClosesAt: '2027-04-01T06:00:00Z',
  modalities: ['abroad_postal', 'early_domestic'],
  windows: {
    abroad_postal: registration,
    early_domestic: { opensAt: '2027-01-01T06:00:00Z', closesAt: '2027-02-01T06:00:00Z' },
  },
};

export const card = {
  fullName: 'PRUEBA EJEMPLO INÉS',
  voterKey: 'PREJIN55031714M700',
  cic: '012345678',
  ocr: '0123456789012',
  birthDate: '1955-03-17',
  sex: 'M',
  validityYear: 2031,
};

export const person = {
  populationCode: 'PUEI550317MJCRJN04',
  email: 'ines@example.org',
  phone: '+13125550147',
  residenceCountry: 'US',
};

export const address = {
  street: 'Sample Avenue',
  number: '45',
  unit: null,
  neighborhood: null,
  city: 'Chicago',
  region: 'IL',
  postalCode: '60608',
  country: 'US',
  lat: null,
  lng: null,
};

export const content = {
  card,
  person,
  address,
  mediaIds: {
    card_front: 'front',
    card_back: 'back',
    address_proof: 'proof',
    signature: 'signature',
  },
};
