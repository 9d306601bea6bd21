import { pathOf } from '@puzzle-swap/client';
import { expect, inject } from 'vitest';
import { routes } from '../app.ts';
import { asFile } from '../testing/pictures.ts';
import { test } from '../testing/test.ts';
import { ACCESS_TABLE } from './access-table.ts';
import { attempt } from './attempt.ts';
import { badValues, DEEP, jsonSchemaOf, ODD_NUMBERS, ODD_TEXT } from './bad-values.ts';
import { remember } from './contents.ts';
import { setScene } from './scene.ts';

const fieldsOf = (schema) => (schema ? Object.keys(jsonSchemaOf(schema).properties) : []);
const MARK = 'SPOILED';
const TOO_LONG = 'x'.repeat(8000);
const IN_ADDRESS = [...ODD_TEXT, ...ODD_NUMBERS.map(String), `${2 ** 53}.it_0`, '{"a":[1]}']
  .map((text) => encodeURIComponent(text.toWellFormed()))
  .concat('%ED%A0%BD', '%');

function* badAddresses({ path, schemas }, valid) {
  for (const part of ['params', 'query']) {
    for (const name of fieldsOf(schemas[part])) {
      const marked = pathOf({ path }, { ...valid, [part]: { ...valid[part], [name]: MARK } });
      const spoiled = (text) => marked.replace(MARK, text);
      yield { address: spoiled(TOO_LONG), mustRefuse: true };
      for (const text of IN_ADDRESS) yield { address: spoiled(text) };
      if (part === 'query')
        yield { address: spoiled(`1&${name}=2&${name}[a]=3`), mustRefuse: true };
    }
  }
}

function* badBodies({ schemas }, valid) {
  if (!schemas.body) return;
  yield* badValues(jsonSchemaOf(schemas.body), valid.body, { isWhole: true });
  const whole = JSON.stringify(valid.body);
  const withExtra = (extra) => `${whole.slice(0, -1)}${whole === '{}' ? '' : ','}${extra}}`;
  for (const json of [
    whole.slice(0, -1),
    withExtra('"__proto__":{"a":1}'),
    withExtra(`"a":"${'x'.repeat(70_000)}"`),
  ]) {
    yield { json, mustRefuse: true };
  }
  for (const deep of DEEP)
    yield { json: withExtra(`"a":${deep}`), headers: { 'idempotency-key': 'k' } };
}

function* badFiles({ schemas }, valid) {
  if (!schemas.upload) return;
  const cutShort = '--edge\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\nabc';
  const headers = { 'content-type': 'multipart/form-data; boundary=edge' };
  yield { file: undefined, json: cutShort, headers, mustRefuse: true };
  yield { file: undefined, json: '{"file":"a"}', mustRefuse: true };
  for (const content of ['', 'PK\x03\x04 broken', Buffer.alloc(16 * 1024 ** 2)]) {
    yield { file: asFile(content), mustRefuse: true };
  }
  for (const name of [...ODD_TEXT, TOO_LONG]) yield { file: asFile(valid.file, name) };
}

test('bad input gets a 4xx from every route, and changes nothing', async ({ community }) => {
  const scene = await setScene(community);
  const rewind = await remember(community);
  const faults = [];
  const slowest = { ms: 0 };
  let tried = 0;

  for (const served of routes.filter(({ method }) => method !== 'WS')) {
    const route = `${served.method} ${served.path}`;
    const { rule, input } = ACCESS_TABLE.find((line) => line.route === route);
    const caller = scene.callers[['owner', 'stranger', 'moderator'].find((role) => !rule[role])];
    const valid = input(scene, caller);

    const inputs = [badAddresses, badBodies, badFiles].flatMap((spoil) => [
      ...spoil(served, valid),
    ]);

    async function statusOf(bad) {
      const started = performance.now();
      const { status } = await attempt(community.url, route, { ...valid, ...bad }, caller.token());
      const ms = Math.round(performance.now() - started);
      const what = `${route} ${JSON.stringify(bad.address ?? bad.json ?? bad.file.name).slice(0, 90)}`;
      if (ms > slowest.ms && status >= 400) Object.assign(slowest, { ms, what });
      if (status >= 500 || (status < 400 && bad.mustRefuse)) faults.push(`${status} from ${what}`);
      return status;
    }
    async function expectNoChange() {
      for (const changed of await rewind()) faults.push(`a refused ${route} changed ${changed}`);
    }

    for (const bad of inputs.filter(({ mustRefuse }) => mustRefuse)) await statusOf(bad);
    await expectNoChange();
    for (const bad of inputs.filter(({ mustRefuse }) => !mustRefuse)) {
      const status = await statusOf(bad);
      if (served.method !== 'GET') await (status < 400 ? rewind() : expectNoChange());
    }
    tried += inputs.length;
  }
  if (inject('effort') > 1) console.log(`Of ${tried} bad inputs, the slowest refusal:`, slowest);
  expect(faults).toEqual([]);
});
