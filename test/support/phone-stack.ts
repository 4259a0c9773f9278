import { generatePerson } from '../../dev/samples';
import { findSignInCode } from '../../dev/sign-in-code';
import { startStack } from './browser/stack';
import { createClaimedCase } from './cases';
import { startSignIn } from './sign-in';

/**
 * Starts the real service for the app's Jest tests. They run in a React Native sandbox, so the
 * routes under `/test` do for them what needs Node.
 */
export async function startPhoneStack() {
  const { card, populationCode } = generatePerson(7);
  const reading = { fields: { ...card, populationCode }, unsure: [], advice: [] };

  const stack = await startStack({
    settings: { appDirectory: undefined, backOfficeDirectory: undefined },
    cardReader: {
      isFull: () => false,
      readCard: async () => ({ kind: 'read', reading }),
      close: async () => undefined,
    },
    beforeListen({ http }) {
      http.post('/test/hosted-sign-in', async ({ body: { email } }) => {
        const { verifier, visit } = await startSignIn(stack, { clientId: 'voter-phone' });
        await visit('', { email });
        const code = stack.mail.messages
          .filter(({ to }) => to === email)
          .map(findSignInCode)
          .findLast(Boolean);
        const { url } = await visit('/code', { code });
        return { url, state: url.searchParams.get('state'), codeVerifier: verifier };
      });
      http.post('/test/observed-case', async () => {
        const { applicant, takeAction } = await createClaimedCase(stack);
        const observations = [{ target: 'address_proof', reasonCode: 'too_old' }];
        return {
          email: applicant.email,
          request: await takeAction('observations', { observations }),
        };
      });
    },
  });
  return stack;
}
