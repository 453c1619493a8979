const forbid = (name, from, to) => ({ name, severity: 'error', from, to });
const TESTS = '\\.test\\.|/test/';

export default {
  forbidden: [
    forbid('no-cycles', {}, { circular: true }),
    forbid(
      'engine-is-lowest',
      { path: '^packages/engine' },
      { path: '^(packages/(contract|guide)|server|app)/' },
    ),
    forbid(
      'contract-is-below-guide',
      { path: '^packages/contract' },
      { path: '^(packages/guide|server|app)/' },
    ),
    forbid('guide-is-below-both-sides', { path: '^packages/guide' }, { path: '^(server|app)/' }),
    forbid('server-never-imports-app', { path: '^server' }, { path: '^app/' }),
    forbid('app-never-imports-server', { path: '^app' }, { path: '^server/' }),
    forbid('product-never-imports-tools', { path: '^(app|server|packages)/' }, { path: '^(tools|e2e)/' }),
    forbid('packages-do-no-io', { path: '^packages/', pathNot: TESTS }, { dependencyTypes: ['core'] }),
    forbid(
      'shared-components-are-free-of-stores',
      { path: '^app/src/components/', pathNot: TESTS },
      { path: '^app/src/(store|screens)/' },
    ),
    forbid(
      'services-are-below-stores',
      { path: '^app/src/services/', pathNot: TESTS },
      { path: '^app/src/(store|screens|components)/' },
    ),
    forbid(
      'gpl-peer-is-for-benchmarks-only',
      { pathNot: '^tools/bench/' },
      { path: 'node_modules/lunisolar' },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^app/(dist|\\.expo)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
    },
  },
};
