import { itemsApi } from '@puzzle-swap/domain/items';
import { wishesApi } from '@puzzle-swap/domain/wishes';
import { expect } from 'vitest';
import { routes } from '../app.ts';
import { test } from '../testing/test.ts';
import { ACCESS_TABLE } from './access-table.ts';
import { attempt } from './attempt.ts';
import { remember } from './contents.ts';
import { setScene } from './scene.ts';

test('every route has a rule, and every rule a route', () => {
  const served = routes.map(({ method, path }) => `${method} ${path}`);
  expect(new Set(ACCESS_TABLE.map(({ route }) => route))).toEqual(new Set(served));
});

test('each caller gets what the table says, and nothing private', async ({ community }) => {
  const scene = await setScene(community);
  const rewind = await remember(community);
  const faults = [];

  for (const { route, rule, input } of ACCESS_TABLE) {
    for (const [role, caller] of Object.entries(scene.callers)) {
      const given = input(scene, caller);
      const { code, text } = await attempt(community.url, route, given, caller?.token());
      const fault = (what) => faults.push(`${route} as ${role}: ${what}`);

      const expected = rule[role] ?? rule.otherwise ?? 'ok';
      if (code !== expected) fault(`${code}, not ${expected}`);
      for (const secret of scene.leaks(text, given.holder ?? caller)) fault(`leaks ${secret}`);
      const changed = await rewind();
      const mayWrite = code === 'ok' && !/^(GET|WS) /.test(route);
      if (changed.length > 0 && !mayWrite) fault(`changed ${changed}`);
    }
  }
  expect(faults).toEqual([]);
});

test("calls that pass over what is not the caller's leave it alone", async ({ community }) => {
  const [owner, stranger] = [await community.join(), await community.join()];
  const items = [await owner.addItem(), await owner.addItem({ status: 'kept' })];
  const wish = await owner.call(wishesApi.create, { body: { words: 'lighthouse' } });
  const rewind = await remember(community);
  await stranger.call(wishesApi.remove, { params: { id: wish.id } });
  for (const action of ['swappable', 'kept', 'delete']) {
    await stranger.call(itemsApi.bulk, { body: { ids: items.map(({ id }) => id), action } });
  }
  expect(await rewind()).toEqual([]);
});
