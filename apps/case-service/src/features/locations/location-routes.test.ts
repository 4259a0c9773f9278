import { beforeAll, expect, test } from 'vitest';
import { useTestService } from '../../../../../test/support/service';

const service = useTestService();
let applicant;
beforeAll(async () => {
  applicant = await service.createApplicant();
});

test.each([
  ['just south of the border', 32.53, -117.02, 'MX', 'Tijuana'],
  ['just north of the border', 31.77, -106.48, 'US', 'El Paso'],
  ['in an outer district of a large city', 41.85, -87.7, 'US', 'Chicago'],
  ['in a small city beside a large one', 34.02, -118.49, 'US', 'Santa Monica'],
  ['in a territory with its own code', 18.44, -66.07, 'PR', 'San Juan'],
  ['in a region with no code of its own', 28.12, -15.43, 'ES', 'Las Palmas de Gran Canaria'],
  ['far from any city', -25, 127, 'AU', null],
  ['at sea', 0, -140, null, null],
])('a point %s is located', async (_description, lat, lng, country, city) => {
  const { body } = await applicant.call('POST /locations/reverse-geocode', { body: { lat, lng } });
  expect(body).toEqual({ country, city });
});
