import type { CardReading } from '@voter/rules';
import { sql } from 'kysely';
import type { Database } from '../../infra/database/database';
import type { Sealer } from '../../infra/sealing/sealer';

export interface CardImageIds {
  frontImageId: string;
  backImageId: string;
}

interface StoredCardReading extends CardImageIds {
  reading: CardReading;
  readAt: Date;
}

function getSealingContext({ frontImageId, backImageId }: CardImageIds): string {
  return `card-reading:${frontImageId}:${backImageId}`;
}

/** Keeps the first reading of a pair, and none if an image was deleted while it was being read. */
export async function insertCardReading(
  database: Database,
  sealer: Sealer,
  { reading, readAt, ...imageIds }: StoredCardReading,
): Promise<void> {
  await sql`
    insert into card_readings (front_image_id, back_image_id, sealed_reading, read_at)
    select front.id, back.id, ${sealer.sealJson(getSealingContext(imageIds), reading)}, ${readAt}
    from uploads front, uploads back
    where front.id = ${imageIds.frontImageId} and back.id = ${imageIds.backImageId}
    for key share
    on conflict do nothing
  `.execute(database);
}

export async function findCardReading(
  database: Database,
  sealer: Sealer,
  imageIds: CardImageIds,
): Promise<CardReading | null> {
  const row = await database
    .selectFrom('card_readings')
    .select('sealed_reading')
    .where('front_image_id', '=', imageIds.frontImageId)
    .where('back_image_id', '=', imageIds.backImageId)
    .executeTakeFirst();
  return row ? sealer.openJson(getSealingContext(imageIds), row.sealed_reading) : null;
}

export async function listAccountCardReadings(
  database: Database,
  sealer: Sealer,
  accountId: string,
): Promise<StoredCardReading[]> {
  const rows = await database
    .selectFrom('card_readings')
    .innerJoin('uploads', 'uploads.id', 'front_image_id')
    .select([
      'front_image_id as frontImageId',
      'back_image_id as backImageId',
      'read_at as readAt',
      'sealed_reading as sealedReading',
    ])
    .where('account_id', '=', accountId)
    .orderBy('read_at')
    .execute();
  return Promise.all(
    rows.map(async ({ sealedReading, ...row }) => ({
      ...row,
      reading: await sealer.openJson<CardReading>(getSealingContext(row), sealedReading),
    })),
  );
}
