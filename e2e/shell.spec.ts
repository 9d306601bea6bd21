import { expect, test } from './support/test.ts';

test('a signed-in member lands on the Table', async ({ community, open }) => {
  await (await community.join('Camille')).addItem({ title: 'Alpine lake' });
  const page = await open(await community.join('Noé'));
  await expect(page.getByText('Alpine lake')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Table' })).toHaveAttribute('aria-selected', 'true');
});
