import type { Random } from './random';

export interface PersonName {
  firstSurname: string;
  secondSurname: string | null;
  givenNames: string;
}

const splitList = (list: string): string[] => list.split(/,\s*/);

const COMMON_SURNAMES = splitList(`HERNÁNDEZ, GARCÍA, MARTÍNEZ, LÓPEZ, GONZÁLEZ, PÉREZ, RODRÍGUEZ,
  SÁNCHEZ, RAMÍREZ, CRUZ, FLORES, GÓMEZ, MORALES, VÁZQUEZ, REYES, JIMÉNEZ, TORRES, DÍAZ, GUTIÉRREZ,
  RUIZ, MENDOZA, AGUILAR, ORTIZ, MORENO, CASTILLO, ROMERO, ÁLVAREZ, MÉNDEZ, CHÁVEZ, RIVERA, JUÁREZ,
  RAMOS, DOMÍNGUEZ, HERRERA, MEDINA, CASTRO, VARGAS, GUZMÁN, MUÑOZ, ROJAS`);

const OTHER_SURNAMES = splitList(`ACEVEDO, ALCÁNTARA, AMEZCUA, ARREOLA, ÁVILA, BALDERAS, BARRAGÁN,
  BECERRIL, BELTRÁN, BOJÓRQUEZ, BUSTAMANTE, CALDERÓN, CANUL, CÁRDENAS, CARRILLO, CHI, CISNEROS,
  COVARRUBIAS, DZUL, ECHEVERRÍA, ELIZONDO, ESCOBEDO, ESQUIVEL, FAJARDO, FIGUEROA, GALINDO, GAYTÁN,
  GODÍNEZ, HINOJOSA, HUERTA, IBARRA, ITURBE, JARAMILLO, JÁUREGUI, KU, LEÓN, LEYVA, LIZÁRRAGA,
  LLAMAS, MACÍAS, MALDONADO, MONDRAGÓN, NAVARRETE, NIETO, OCHOA, OLGUÍN, ONTIVEROS, PACHECO, PECH,
  PIMENTEL, QUINTERO, QUIROZ, RENTERÍA, RÍOS, SALAZAR, SEPÚLVEDA, SOLÍS, TÉLLEZ, TLAPA, TOVAR, TZEC,
  UGALDE, URIBE, VALENZUELA, VILLALOBOS, WONG, XICOTÉNCATL, XOOL, YEPES, ZAMUDIO, ZÁRATE, ZEPEDA,
  SCHMIDT, WILLIAMS, ARGÜELLO, GÜEMES, CASTAÑEDA, NÚÑEZ, ZÚÑIGA, IBÁÑEZ, TREVIÑO, MAGAÑA, PIÑA`);

const COMPOUND_SURNAMES = splitList(`DE LA CRUZ, DE LEÓN, DEL VALLE, DE LA ROSA, DE LOS SANTOS,
  MONTES DE OCA, PONCE DE LEÓN, LADRÓN DE GUEVARA, FERNÁNDEZ DE LARA, SAN MARTÍN, DEL ÁNGEL`);

const GIVEN_NAMES = {
  H: splitList(`JOSÉ, JUAN, LUIS, CARLOS, MIGUEL, ÁNGEL, JESÚS, FRANCISCO, ANTONIO, PEDRO, MANUEL,
    ALEJANDRO, RICARDO, FERNANDO, JORGE, RAÚL, HÉCTOR, ÓSCAR, RUBÉN, MARTÍN, ANDRÉS, RAMÓN, EFRAÍN,
    GUILLERMO, IGNACIO, JOAQUÍN, CUAUHTÉMOC, EZEQUIEL, ULISES, XAVIER, KEVIN, WILFRIDO, NOÉ, IVÁN,
    SALVADOR, ROGELIO, ARTURO, ENRIQUE, OCTAVIO, BALTAZAR, GERARDO, HUGO, DAVID, EMILIANO`),
  M: splitList(`MARÍA, GUADALUPE, JUANA, MARGARITA, VERÓNICA, LETICIA, ROSA, TERESA, ALICIA, ANA,
    PATRICIA, ELENA, GABRIELA, SILVIA, MARTHA, SOFÍA, LUCÍA, INÉS, MÓNICA, ROCÍO, ANGÉLICA, LUZ,
    XIMENA, XÓCHITL, CITLALLI, ITZEL, YESENIA, KARLA, WENDY, BEATRIZ, CONCEPCIÓN, ESPERANZA, IRMA,
    OFELIA, RAQUEL, ÚRSULA, ZOILA, NOEMÍ, ARACELI, JOSEFINA, DOLORES, FABIOLA, HILDA, EVA`),
};

const COMPOUND_GIVEN_NAMES = {
  H: splitList('JOSÉ DE JESÚS, JUAN DE DIOS, FELIPE DE JESÚS, FRANCISCO DE ASÍS'),
  M: splitList('MARÍA DEL CARMEN, MARÍA DE LA LUZ, MARÍA DEL SOCORRO, TERESA DE JESÚS'),
};

/** Many cards print a name without its acute accents. Ñ and Ü are always printed. */
const UNACCENTED_NAME_RATE = 0.65;
const LONG_NAME_RATE = 0.04;

export function generateName(random: Random, sex: 'H' | 'M'): PersonName {
  const isLong = random.boolean(LONG_NAME_RATE);
  const spellName = random.boolean(UNACCENTED_NAME_RATE) ? removeAcuteAccents : String;
  const pickSurname = (): string => {
    if (isLong || random.boolean(0.04)) return random.pick(COMPOUND_SURNAMES);
    return random.pick(random.boolean(0.5) ? COMMON_SURNAMES : OTHER_SURNAMES);
  };

  const firstNames = isLong || random.boolean(0.06) ? COMPOUND_GIVEN_NAMES : GIVEN_NAMES;
  const givenNames = new Set([random.pick(firstNames[sex])]);
  if (isLong || random.boolean(0.4)) givenNames.add(random.pick(GIVEN_NAMES[sex]));

  return {
    firstSurname: spellName(pickSurname()),
    secondSurname: random.boolean(0.07) ? null : spellName(pickSurname()),
    givenNames: spellName([...givenNames].join(' ')),
  };
}

export function toTitleCase(name: string): string {
  return name
    .toLowerCase()
    .replace(/(^|\s)(?!(de|del|la|los)\s)\p{L}/gu, (initial) => initial.toUpperCase());
}

function removeAcuteAccents(name: string): string {
  return name.normalize('NFD').replaceAll('\u0301', '').normalize('NFC');
}
