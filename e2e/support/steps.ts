import { jpeg } from '../../apps/server/src/testing/pictures.ts';

export const press = (scope, name) =>
  scope.getByRole('button', { name, exact: typeof name === 'string' }).click();
export const openTab = (page, name) => page.getByRole('tab', { name }).click();
export const field = (scope, name) => scope.getByRole('textbox', { name, exact: true });
export const shown = (scope, text) => scope.getByText(text).filter({ visible: true }).first();

export async function choosePhoto(page, button, content?) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, button)]);
  await chooser.setFiles({
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: content ?? (await jpeg()),
  });
}

export const onDevice = (page) => page.evaluate(() => JSON.stringify({ ...localStorage }));
