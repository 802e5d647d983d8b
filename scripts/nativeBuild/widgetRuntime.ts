import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import vm from 'node:vm';

import { runExpo } from './expoCli';

/** A string literal that Babel made from a `'widget'` function. */
const LAYOUT_LITERAL_PATTERN = /(["'`])function\s*\(props,\s*environment\)(?:\\.|(?!\1)[^\\])*\1/gs;

/** Returns the view tree that the widget extension would pass to SwiftUI. */
export type RenderLayout = (
  layout: string,
  props: object,
  environment: object,
) => Record<string, unknown>;

/** Returns the source of the layout in `bundle` that contains `marker`. */
export function findLayout(bundle: string, marker: string): string {
  const literal = bundle.match(LAYOUT_LITERAL_PATTERN)?.find((text) => text.includes(marker));
  assert.ok(literal, `The bundle has no widget layout that contains ${marker}`);
  return vm.runInNewContext(literal);
}

/** Bundles expo-widgets' JavaScript runtime as its Xcode build phase does, and returns its path. */
export function buildWidgetRuntime(temporaryDirectory: string): string {
  const packageDirectory = path.dirname(require.resolve('expo-widgets/package.json'));
  const runtimePath = path.join(temporaryDirectory, 'ExpoWidgets.bundle');
  runExpo(
    [
      'export:embed',
      '--platform=ios',
      '--dev=false',
      '--skip-server',
      `--entry-file=${path.join(packageDirectory, 'bundle/index.ts')}`,
      `--bundle-output=${runtimePath}`,
    ],
    { env: { EXPO_OVERRIDE_METRO_CONFIG: path.join(packageDirectory, 'metro.config.js') } },
  );
  return runtimePath;
}

/** Loads the runtime into an empty context, as the extension does in JavaScriptCore. */
export function loadWidgetRuntime(runtimePath: string): RenderLayout {
  const context = vm.createContext();
  vm.runInContext(readFileSync(runtimePath, 'utf8'), context);
  return (layout, props, environment) => {
    context.__expoWidgetLayout = vm.runInContext(`(${layout})`, context);
    return context.__expoWidgetRender(props, environment);
  };
}
