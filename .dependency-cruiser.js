/** From the top down: a layer imports only those after it. See docs/architecture.md. */
const LAYERS = [
  'app',
  'features',
  'parts',
  'ui',
  'library',
  'imaging',
  'platform',
  'domain',
  'contract',
];
const TEST = '\\.test\\.tsx?$';
const REACT = '^node_modules/(@types/)?(react|react-dom|react-native|expo-router)/';
const HOST = '^node_modules/(expo|@expo|react-native|@shopify)';

function forbid(name, from, to) {
  return { name, severity: 'error', from: { path: from, pathNot: TEST }, to };
}

const upwards = LAYERS.slice(1).map((layer, index) =>
  forbid(`${layer}-imports-upwards`, `^src/${layer}/`, {
    path: `^src/(${LAYERS.slice(0, index + 1).join('|')})/`,
  }),
);

module.exports = {
  forbidden: [
    ...upwards,
    forbid('cycle', '', { circular: true }),
    forbid('unresolved', '', { couldNotResolve: true }),
    forbid('feature-imports-feature', '^src/features/([^/]+)/', {
      path: '^src/features/',
      pathNot: '^src/features/$1/',
    }),
    forbid('ui-knows-library', '^src/ui/', { path: '^src/library/' }),
    forbid('core-knows-react', '^src/(library|imaging|domain|contract)/', { path: REACT }),
    forbid('rules-know-host', '^src/(domain|contract)/', { path: HOST }),
    forbid('app-imports-tools', '^src/', { path: '^(test|e2e|bench|scripts|server)/' }),
    forbid('app-imports-node', '^src/', { dependencyTypes: ['core'] }),
    forbid('server-imports-app', '^server/', { path: '^src/', pathNot: '^src/contract/' }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    tsConfig: { fileName: 'tsconfig.json' },
    tsPreCompilationDeps: true,
    skipAnalysisNotInRules: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['react-native', 'import', 'require', 'node', 'default'],
      mainFields: ['react-native', 'module', 'main', 'types'],
      extensions: ['.ts', '.tsx', '.js', '.mjs', '.json', '.d.ts'],
    },
  },
};
