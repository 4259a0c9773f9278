import type { ElectionCache } from './features/elections/election-cache';
import type { ReceiptRenderer } from './features/receipts/receipt-renderer';
import type { CardReaderPool } from './infra/card-reading/card-reader-pool';
import type { Clock } from './infra/clock';
import type { Database } from './infra/database/database';
import type { FileProcessor } from './infra/file-processing/file-processor';
import type { Geocoder } from './infra/geocoding/geocoder';
import type { Logger } from './infra/logger';
import type { Mailer } from './infra/mail/mailer';
import type { MediaStore } from './infra/media/media-store';
import type { PushSender } from './infra/push/push-sender';
import type { Sealer } from './infra/sealing/sealer';
import type { ServiceSettings } from './infra/settings';

/** What an entry point hands to `buildService`, which closes them when the service closes. */
export interface Adapters {
  settings: ServiceSettings;
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  push: PushSender;
  media: MediaStore;
  cardReader: CardReaderPool;
}

/** Everything that a use case can work with. Each one picks only those that it uses. */
export interface Collaborators extends Adapters {
  database: Database;
  sealer: Sealer;
  elections: ElectionCache;
  fileProcessor: FileProcessor;
  geocoder: Geocoder;
  receiptRenderer: ReceiptRenderer;
}
