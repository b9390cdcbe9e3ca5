import js from '@eslint/js'
import reactHooks from 'eslint-plugin-react-hooks'
import globals from 'globals'

const ALLOWED_IMPORTS_BY_LAYER = {
    app: ['page', 'player', 'household', 'comp', 'common'],
    page: ['comp', 'player', 'household', 'common'],
    comp: ['common'],
    player: ['buffer', 'broadcast', 'household', 'common'],
    household: ['common'],
    device: ['broadcast', 'common'],
    buffer: ['common'],
    broadcast: ['common'],
    phone: ['common'],
    common: [],
}
const REACT_LAYERS = ['app', 'page', 'comp', 'phone']

// Only what React Native and Expo install on Hermes; any other global in src/ fails no-undef.
const PHONE_GLOBALS = {
    AbortController: 'readonly',
    TextDecoder: 'readonly',
    TextEncoder: 'readonly',
    URL: 'readonly',
    clearTimeout: 'readonly',
    performance: 'readonly',
    setTimeout: 'readonly',
}
const PROPERTIES_MISSING_ON_PHONE = [
    { property: 'toSorted' },
    { property: 'throwIfAborted' },
    { object: 'Array', property: 'fromAsync' },
    { object: 'Map', property: 'groupBy' },
    { object: 'Object', property: 'groupBy' },
    { object: 'Promise', property: 'withResolvers' },
    { object: 'Intl', allowProperties: ['DateTimeFormat'] },
]

function createLayerConfig([layer, allowedLayers]) {
    const forbiddenDirectories = [...Object.keys(ALLOWED_IMPORTS_BY_LAYER), 'dev', 'test', 'script'].filter(
        (directory) => directory !== layer && !allowedLayers.includes(directory),
    )
    const patterns = [
        {
            regex: `^(\\.\\./)+(${forbiddenDirectories.join('|')})/`,
            message: `src/${layer} may import only: ${allowedLayers.join(', ')}.`,
        },
    ]
    if (!REACT_LAYERS.includes(layer)) {
        patterns.push({ regex: '^(@?react|expo|valtio$)', message: `src/${layer} must run under plain Node.` })
    }
    return { files: [`src/${layer}/**`], rules: { 'no-restricted-imports': ['error', { patterns }] } }
}

export default [
    { ignores: ['android/', 'ios/', '**/dist/', '**/.expo/', 'test-results/'] },
    js.configs.recommended,
    {
        languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
        rules: { eqeqeq: 'error', 'prefer-const': 'error' },
    },
    {
        files: ['src/**', 'index.js'],
        languageOptions: { globals: PHONE_GLOBALS },
        rules: { 'no-restricted-properties': ['error', ...PROPERTIES_MISSING_ON_PHONE] },
    },
    { files: ['src/**', 'dev/index.js', 'dev/browser/**'], ...reactHooks.configs.flat.recommended },
    ...Object.entries(ALLOWED_IMPORTS_BY_LAYER).map(createLayerConfig),
    {
        files: ['dev/*.js', 'dev/browser/**', 'dev/worker/**', 'test/browser/**', 'script/bench/**'],
        languageOptions: { globals: { ...globals.browser, ...globals.worker } },
    },
    {
        files: ['*.config.js', '**/*.cjs', 'dev/server/**', 'dev/simulator/**', 'script/**', 'test/**'],
        languageOptions: { globals: globals.node },
    },
    { files: ['test/native/**'], languageOptions: { globals: globals.jest } },
]
