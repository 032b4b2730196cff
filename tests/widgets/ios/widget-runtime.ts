import fs from 'node:fs';
import path from 'node:path';
import vm from 'node:vm';

import { transformFileSync } from '@babel/core';
import { build, transform } from 'esbuild';

const PROJECT_ROOT = path.join(__dirname, '../../..');
const RUNTIME_DIRECTORY = path.join(path.dirname(require.resolve('expo-widgets/package.json')), 'bundle');

const STUB_NAMES = {
  expo: 'expo-stub.ts',
  'expo-modules-core': 'expo-modules-core-stub.ts',
  react: 'react-stub.ts',
  'react/jsx-runtime': 'jsx-runtime-stub.ts',
  'react-native': 'react-native-stub.ts',
};

/** The module substitutions of expo-widgets' metro.config.js, which takes far longer to run than esbuild. */
const substitutionPlugin = {
  name: 'substitutions',
  setup(bundler) {
    bundler.onResolve({ filter: /^(expo|react)/ }, ({ path: name }) =>
      name in STUB_NAMES
        ? { path: path.join(RUNTIME_DIRECTORY, STUB_NAMES[name]) }
        : { path: name, namespace: 'empty' },
    );
    // As CommonJS, so that an export which a stub lacks is undefined, as in Metro, and not a build error.
    bundler.onLoad({ filter: /-stub\.ts$/ }, async ({ path: stubPath }) => ({
      contents: (await transform(fs.readFileSync(stubPath), { loader: 'ts', format: 'cjs' })).code,
    }));
    bundler.onLoad({ filter: /./, namespace: 'empty' }, () => ({ contents: 'module.exports = {};' }));
  },
};

/** Returns the script that the widget extension runs. */
async function buildRuntime(): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [path.join(RUNTIME_DIRECTORY, 'index.ts')],
    bundle: true,
    write: false,
    jsx: 'automatic',
    tsconfigRaw: {},
    logLevel: 'error',
    plugins: [substitutionPlugin],
  });
  return outputFiles[0].text;
}

/** Returns the source text into which Metro turns the layout that `fileName` exports. */
function compileLayout(fileName: string, isDev: boolean): string {
  const { code } = transformFileSync(path.join(PROJECT_ROOT, 'widgets/ios', fileName), {
    caller: { name: 'metro', bundler: 'metro', platform: 'ios', engine: 'hermes', isDev },
  });
  const layoutExports = {};
  vm.runInNewContext(code, { exports: layoutExports, require: () => ({}) });
  return Object.values(layoutExports)[0];
}

/** Evaluates a layout as WidgetsJSRuntime.swift does, in a context that has nothing of the app. */
export async function loadLayout(fileName: string, { isDev = false } = {}) {
  const context = vm.createContext({});
  vm.runInContext(await buildRuntime(), context);
  context.__expoWidgetLayout = vm.runInContext(`(${compileLayout(fileName, isDev)})`, context);

  return (props: object, environment: object) =>
    context.__expoWidgetRender(JSON.parse(JSON.stringify(props)), environment);
}

export function listNodes(node) {
  return [node, ...[node.props.children].flat().filter(Boolean).flatMap(listNodes)];
}

/** Returns the texts from top to bottom and from left to right. */
export function listTexts(tree): string[] {
  return listNodes(tree).flatMap(({ props }) => props.text ?? props.title ?? []);
}

export function findModifier(node, type: string) {
  return node.props.modifiers?.find(({ $type }) => $type === type);
}
