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
    console.log(renderUnicodeCompact(urls.expoGo, { border: 2 }));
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
