import { setStringAsync } from 'expo-clipboard';
import { convertImage } from './convert-image';
import { createId } from './create-id';
import type { Device } from './device';
import { picker } from './file-picker';
import { sharing } from './file-sharing';
import { isForeground } from './foreground';
import { listLanguages } from './languages';
import { links } from './links';
import { getCoordinates } from './location';
import { runExclusive } from './locks';
import { observeNetwork } from './network';
import { createPush } from './push';
import { createSealedStorage } from './sealed-storage';
import { getServiceUrl } from './service-url';
import { createSignInBrowser } from './sign-in-browser';
import { createStartup } from './startup';
import { uploadFile } from './upload-file';

/** Builds the real adapters. A module with a `.web.ts` twin has its browser version there. */
export function createDevice(): Device {
  return {
    serviceUrl: getServiceUrl().replace(/\/$/, ''),
    languages: listLanguages(),
    createId,
    storage: createSealedStorage(),
    runExclusive,
    picker,
    convertImage,
    uploadFile,
    sharing,
    signInBrowser: createSignInBrowser(),
    links,
    getCoordinates,
    push: createPush(),
    isOnline: observeNetwork(),
    isForeground,
    copyText: setStringAsync,
    startup: createStartup(),
  };
}
