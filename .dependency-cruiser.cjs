const { readFileSync } = require('node:fs');

const FEATURES = 'apps/server/src/features';
const order = readFileSync(`${FEATURES}/index.ts`, 'utf8').match(/(?<=^ {2})\w+(?=,$)/gm);

const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

module.exports = {
  forbidden: [
    forbid('no-cycles', {}, { circular: true }),
    forbid(
      'domain-is-pure',
      { path: '^packages/domain' },
      { pathNot: '^packages/domain|zod|ngeohash' },
    ),
    forbid(
      'app-and-server-stay-apart',
      { path: '^apps/([^/]+)/' },
      { path: '^apps/', pathNot: '^apps/$1/' },
    ),
    forbid(
      'plumbing-knows-no-feature',
      { path: '^apps/[^/]+/src/(backup|db|http|kernel|platform|ui)/' },
      { path: '/src/features/|^@/features/' },
    ),
    ...order
      .slice(0, -1)
      .map((name, index) =>
        forbid(
          `${name}-imports-only-lower-features`,
          { path: `^${FEATURES}/${name}/` },
          { path: `^${FEATURES}/(${order.slice(index + 1).join('|')})/` },
        ),
      ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '\\.test\\.tsx?$|/testing/|/proofs/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'default'] },
  },
};
