const TESTS = '\\.test\\.tsx?$|/testing/';

const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

module.exports = {
  forbidden: [
    forbid('no-cycles', {}, { circular: true }),
    forbid(
      'domain-stands-alone',
      { path: '^packages/domain', pathNot: TESTS },
      { pathNot: '^packages/domain|node_modules/zod/' },
    ),
    forbid('apps-stay-apart', { path: '^apps/([^/]+)/' }, { path: '^apps/', pathNot: '^apps/$1/' }),
    forbid(
      'foundations-know-no-feature',
      { path: '^apps/[^/]+/src/(infra|ui|api|i18n|platform)/', pathNot: TESTS },
      { path: '/src/features/' },
    ),
    forbid(
      'features-meet-at-their-index',
      { path: '^(apps/[^/]+/src/features/[^/]+)/', pathNot: TESTS },
      { path: '^apps/[^/]+/src/features/', pathNot: '^$1/|/features/[^/]+/index\\.ts$' },
    ),
    forbid('nothing-shipped-imports-testing', { pathNot: TESTS }, { path: '^(apps|packages)/.*/testing/' }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: '/towns/.*\\.json$',
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'default'] },
  },
};
