// Removes what Node has and the phone's JavaScript engine lacks, so that using it fails here too.

const INTL_IN_HERMES = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];

const LACKING = [
  [globalThis, ['crypto', 'Iterator', 'Temporal']],
  [Array, ['fromAsync']],
  [Array.prototype, ['toSorted']],
  [Object, ['groupBy']],
  [Map, ['groupBy']],
  [Intl, Object.getOwnPropertyNames(Intl).filter((name) => !INTL_IN_HERMES.includes(name))],
  [Object.getPrototypeOf(Object.getPrototypeOf([].values())), ['map', 'filter', 'toArray']],
];

for (const [owner, names] of LACKING) {
  for (const name of names) delete owner[name];
}
