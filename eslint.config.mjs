import expoConfig from 'eslint-config-expo/flat.js';
import i18next from 'eslint-plugin-i18next';
import { defineConfig, globalIgnores } from 'eslint/config';

/** A feature may import only those of a lower level, which rules out cycles. */
const FEATURE_LEVELS = [
  ['settings', 'sync'],
  ['auth', 'tracking'],
  ['account'],
  ['navigation', 'safety'],
  ['trip'],
  ['availability'],
  ['bidding', 'earnings'],
  ['phoneCheck'],
  ['home', 'profile'],
];

/** A layer may import only the layers before it. */
const LAYERS = ['domain', 'data', 'application', 'presentation'];

/** The ARIA roles that React Native maps on Android, in ReactAccessibilityDelegate.kt. */
const ANDROID_ROLES =
  'alert|button|checkbox|combobox|grid|heading|img|link|list|menu|menubar|menuitem|none|progressbar|radio|radiogroup|scrollbar|searchbox|slider|spinbutton|summary|switch|tab|tablist|timer|toolbar';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts', 'mobile/test/**'];

function restrictImports(files, forbiddenPatterns) {
  const pattern = {
    group: ['**/dev/**', ...forbiddenPatterns],
    message: 'This import points the wrong way; see docs/architecture.md.',
  };
  return {
    files: [files],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [pattern] }] },
  };
}

function restrictFeatureImports(feature, level) {
  const forbiddenFeatures = FEATURE_LEVELS.slice(level)
    .flat()
    .filter((name) => name !== feature);
  return LAYERS.map((layer, layerIndex) =>
    restrictImports(`mobile/src/features/${feature}/${layer}/**`, [
      '@/shell/**',
      ...forbiddenFeatures.map((name) => `@/features/${name}/**`),
      ...LAYERS.slice(layerIndex + 1).map((name) => `**/${name}/**`),
    ]),
  );
}

const featureBoundaries = FEATURE_LEVELS.flatMap((features, level) =>
  features.flatMap((feature) => restrictFeatureImports(feature, level)),
);

export default defineConfig(
  globalIgnores(['build/', '**/.expo/', '**/expo-env.d.ts', '**/generated/']),
  expoConfig,
  {
    rules: {
      // TypeScript checks these, and is faster.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'max-lines': ['error', 300],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['mobile/src/**/*.tsx'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: `JSXAttribute[name.name='role'] > Literal[value!=/^(${ANDROID_ROLES})$/]`,
          message: 'Android ignores this role. Use `accessible` or `aria-live` instead.',
        },
      ],
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: ['.*[lL]abel', '.*[tT]itle', '.*[hH]int', 'message', 'placeholder'],
          },
        },
      ],
    },
  },
  restrictImports('mobile/**', []),
  restrictImports('mobile/src/core/**', ['@/shell/**', '@/features/**', '@/shared/**']),
  restrictImports('mobile/src/shared/**', ['@/shell/**', '@/features/**']),
  featureBoundaries,
);
