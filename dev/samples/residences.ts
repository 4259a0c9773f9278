import type { Address } from '@voter/rules';
import type { Random } from './random';

export interface Residence {
  phone: string;
  address: Omit<Address, 'lat' | 'lng'> & { postalCode: string };
}

type Locality = [
  country: keyof typeof STREETS,
  city: string,
  region: string | null,
  postalCode: string,
  /** All but the last two digits, from a range reserved for fiction where the country has one. */
  phonePrefix: string,
];

const ENGLISH_STREETS = ['Sample Avenue', 'Fictional Road', 'Specimen Lane', 'Imaginary Drive'];
const SPANISH_STREETS = ['Calle del Ejemplo', 'Avenida Imaginaria', 'Paseo de la Muestra'];
const STREETS = {
  US: ENGLISH_STREETS,
  CA: ENGLISH_STREETS,
  GB: ENGLISH_STREETS,
  AU: ENGLISH_STREETS,
  ES: SPANISH_STREETS,
  MX: SPANISH_STREETS,
  DE: ['Musterstraße', 'Beispielweg'],
  FR: ['Rue du Modèle', 'Avenue Imaginaire'],
};

const LOCALITIES: Locality[] = [
  ['US', 'Los Angeles', 'CA', '90022', '+132355501'],
  ['US', 'San Diego', 'CA', '92113', '+161955501'],
  ['US', 'Fresno', 'CA', '93702', '+155955501'],
  ['US', 'San Jose', 'CA', '95116', '+140855501'],
  ['US', 'Houston', 'TX', '77011', '+171355501'],
  ['US', 'Dallas', 'TX', '75211', '+121455501'],
  ['US', 'San Antonio', 'TX', '78207', '+121055501'],
  ['US', 'Chicago', 'IL', '60608', '+131255501'],
  ['US', 'Phoenix', 'AZ', '85009', '+160255501'],
  ['US', 'New York', 'NY', '10029', '+121255501'],
  ['US', 'Denver', 'CO', '80219', '+130355501'],
  ['US', 'Atlanta', 'GA', '30329', '+140455501'],
  ['US', 'Las Vegas', 'NV', '89110', '+170255501'],
  ['US', 'Seattle', 'WA', '98108', '+120655501'],
  ['CA', 'Toronto', 'ON', 'M6H 1A1', '+141655501'],
  ['CA', 'Montréal', 'QC', 'H2S 1A1', '+151455501'],
  ['ES', 'Madrid', 'Madrid', '28012', '+346123456'],
  ['ES', 'Barcelona', 'Barcelona', '08015', '+346123457'],
  ['DE', 'Berlin', null, '10245', '+4930231250'],
  ['FR', 'Paris', null, '75011', '+331990012'],
  ['GB', 'London', null, 'SE1 6AA', '+4420794600'],
  ['AU', 'Sydney', 'NSW', '2010', '+612555012'],
  ['MX', 'Guadalajara', 'Jalisco', '44100', '+5233123456'],
  ['MX', 'Mérida', 'Yucatán', '97000', '+5299912345'],
  ['MX', 'Monterrey', 'Nuevo León', '64000', '+5281123456'],
  ['MX', 'Coyoacán', 'Ciudad de México', '04000', '+5255123456'],
];

const NEIGHBORHOODS = ['Lomas del Ensayo', 'Jardines de Prueba', 'Villa Inventada'];

/** Generates a residence in `country`, or anywhere outside Mexico when it is omitted. */
export function generateResidence(random: Random, country?: string): Residence {
  const localities = LOCALITIES.filter(([code]) => (country ? code === country : code !== 'MX'));
  if (localities.length === 0) throw new RangeError(`No sample locality in country ${country}`);
  const [countryCode, city, region, postalCode, phonePrefix] = random.pick(localities);

  return {
    phone: phonePrefix + random.digits(2),
    address: {
      street: random.pick(STREETS[countryCode]),
      number: String(random.integer(1, countryCode === 'US' ? 9800 : 240)),
      unit: random.boolean(0.3) ? String(random.integer(1, 24)) : null,
      neighborhood: countryCode === 'MX' ? random.pick(NEIGHBORHOODS) : null,
      city,
      region,
      postalCode,
      country: countryCode,
    },
  };
}

/** Returns the street line and the locality line. */
export function formatAddressLines(address: Residence['address']): string[] {
  const { street, number, unit, neighborhood, city, region, postalCode, country } = address;
  return [
    [`${street} ${number}`, unit && `#${unit}`, neighborhood],
    [city, region, postalCode, country],
  ].map((parts) => parts.filter(Boolean).join(', '));
}
