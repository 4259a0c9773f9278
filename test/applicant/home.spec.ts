import { expect, test } from '../support/browser/applicant-fixtures';

test('a deleted draft leaves Home empty', async ({ app }) => {
  await app.advanceTo('CardPhotos');
  await app.getButton('Salir').click();

  await app.getButton('Eliminar borrador').click();
  await app.getButton('Sí, eliminarlo').click();

  await expect(app.getText('Aún no tiene solicitudes')).toBeVisible();
});

test('beside an active request, Home explains relatives instead of offering another', async ({
  app,
}) => {
  await app.advanceTo('Confirmation');

  await app.getButton('Atrás').click();

  await expect(app.getText(/\+maria@example\.org$/)).toBeVisible();
  await expect(app.getButton('Iniciar una solicitud')).toBeHidden();
});
