import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

import { toActivityProps, toWidgetProps } from '@/adapters/surfaces/iosLayoutProps';
import type { SurfaceDuration } from '@/ports/shiftSurfaces';
import { buildSnapshots } from '@test/shiftSnapshots';

import {
  buildWidgetRuntime,
  findLayout,
  loadWidgetRuntime,
  type RenderLayout,
} from './widgetRuntime';

/** The extension draws nothing for a view that is missing from its DynamicView.swift. */
const SUPPORTED_VIEWS = ['HStackView', 'ImageView', 'SpacerView', 'TextView', 'VStackView'];
const TIMER_PRESENTATIONS = ['banner', 'bannerSmall', 'compactTrailing', 'expandedBottom'];
const SYMBOL_PRESENTATIONS = ['minimal', 'compactLeading', 'expandedLeading'];
const CONTENT_MARGINS = { top: 16, bottom: 16, leading: 16, trailing: 16 };

const WIDGET_ENVIRONMENTS = ['systemSmall', 'systemMedium', 'accessoryRectangular'].flatMap(
  (widgetFamily) => [
    { widgetFamily, colorScheme: 'light' },
    { widgetFamily, colorScheme: 'dark', widgetContentMargins: CONTENT_MARGINS },
    { widgetFamily, colorScheme: 'dark', widgetRenderingMode: 'accented' },
  ],
);

function assertTreeContains(tree: unknown, expectedTexts: string[]): void {
  const json = JSON.stringify(tree);
  for (const [, view = ''] of json.matchAll(/"type":"(\w+)","key"/g)) {
    assert.ok(SUPPORTED_VIEWS.includes(view), `${view} is not in SUPPORTED_VIEWS`);
  }
  for (const text of expectedTexts) assert.ok(json.includes(text), `${text} is not in ${json}`);
}

function getDurationJson({ text, timerStart }: SurfaceDuration): string {
  return timerStart === null ? `"text":"${text}"` : `"timerInterval":{"lower":${timerStart}`;
}

function checkWidget(renderLayout: RenderLayout, layout: string): void {
  for (const environment of WIDGET_ENVIRONMENTS) {
    assertTreeContains(renderLayout(layout, {}, environment), ['ImageView']);
    for (const { current } of Object.values(buildSnapshots())) {
      const props = toWidgetProps(current);
      assertTreeContains(renderLayout(layout, props, environment), [
        props.url,
        current.shift?.siteName ?? current.statusText,
        getDurationJson(current.primaryDuration),
      ]);
    }
  }
}

function checkLiveActivity(renderLayout: RenderLayout, layout: string): void {
  assertTreeContains(renderLayout(layout, {}, {}).banner, ['ImageView']);
  for (const snapshot of Object.values(buildSnapshots())) {
    const { shift } = snapshot.current;
    const props = toActivityProps(snapshot);
    if (!shift || !props) continue;
    const trees = renderLayout(layout, props, { isStale: false });
    assertTreeContains(trees.banner, [props.siteName, props.statusText, props.detailText]);
    for (const name of TIMER_PRESENTATIONS) {
      assertTreeContains(trees[name], [getDurationJson(shift.duration)]);
    }
    for (const name of SYMBOL_PRESENTATIONS) assertTreeContains(trees[name], [props.statusSymbol]);

    const staleTrees = renderLayout(layout, props, { isStale: true });
    assertTreeContains(staleTrees.banner, [props.timerExpiredText]);
    assert.doesNotMatch(JSON.stringify(staleTrees), /timerInterval/);
  }
}

/** Evaluates the layouts of the iOS release bundle in expo-widgets' own runtime. */
export function checkWidgetLayouts(iosBundlePath: string, temporaryDirectory: string): void {
  const bundle = readFileSync(iosBundlePath, 'utf8');
  const renderLayout = loadWidgetRuntime(buildWidgetRuntime(temporaryDirectory));
  checkWidget(renderLayout, findLayout(bundle, 'systemMedium'));
  checkLiveActivity(renderLayout, findLayout(bundle, 'compactTrailing'));
}
