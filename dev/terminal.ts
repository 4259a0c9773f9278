import { styleText } from 'node:util';
import { renderUnicodeCompact } from 'uqr';
import type { DevOptions } from './options';
import { getDevUrls } from './settings';
import { findSignInCode } from './sign-in-code';
import type { CaughtMail } from './stand-ins/mail-catcher';

export function printAddresses(options: DevOptions): void {
  const urls = getDevUrls(options);
  console.log(`
  Dev console   ${urls.console}   Start here: mail, sample cards, staff sign-in
  App           ${urls.app}
  Back office   ${urls.backOffice}/
  Service       ${urls.service}
`);
  if (options.isLan) {
    printQrCode(urls.expoGo);
    console.log(
      `\n  On a phone on this network, scan the code or open ${urls.expoGo} in Expo Go.\n`,
    );
  }
  console.log('  Ready. Ctrl-C stops everything.\n');
}

export function printSignInCode(mail: CaughtMail): void {
  const code = findSignInCode(mail);
  if (code) console.log(`Sign-in code for ${mail.to}: ${code}`);
}

export function printSeedingNotice(): void {
  console.log('Seeding the demo cases. Only the first start on a database waits for this.');
}

function printQrCode(text: string): void {
  // The colours are fixed, since a light terminal theme would invert the code.
  for (const line of renderUnicodeCompact(text, { border: 2 }).split('\n')) {
    console.log(`  ${styleText(['whiteBright', 'bgBlack'], line)}`);
  }
}
