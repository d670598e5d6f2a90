import type { ComponentType, ReactElement } from 'react';
import { AppRegistry } from 'react-native';
import { NavigationContainer } from '@react-navigation/native';
import { App } from '../App';
import { AppProviders } from '../src/components/startup/AppProviders';
import type { Adapters } from '../src/platform/adapters';
import { HomeBenchmark } from './benchmark/HomeBenchmark';
import { LoadBenchmark } from './benchmark/LoadBenchmark';
import { MathBenchmark } from './benchmark/MathBenchmark';
import { LessonGallery } from './gallery/LessonGallery';
import { MathGallery } from './gallery/MathGallery';
import { ProblemGallery } from './gallery/ProblemGallery';
import { WidgetGallery } from './gallery/WidgetGallery';
import { loadScenario } from './loadScenario';
import { createPreviewAdapters } from './previewAdapters';

/** `?gallery=<name>` shows content outside the app's navigation. */
const GALLERIES = new Map<
  string | null,
  ComponentType<{ params: URLSearchParams }>
>([
  ['bench-home', HomeBenchmark],
  ['bench-load', LoadBenchmark],
  ['bench-math', MathBenchmark],
  ['lessons', LessonGallery],
  ['math', MathGallery],
  ['problems', ProblemGallery],
  ['widgets', WidgetGallery],
]);

function renderRoot(adapters: Adapters, params: URLSearchParams): ReactElement {
  const Gallery = GALLERIES.get(params.get('gallery'));
  if (Gallery === undefined) {
    return <App adapters={adapters} />;
  }
  return (
    <AppProviders adapters={adapters}>
      <NavigationContainer>
        <Gallery params={params} />
      </NavigationContainer>
    </AppProviders>
  );
}

async function startPreview(): Promise<void> {
  const params = new URLSearchParams(window.location.search);
  const scenarioName = params.get('scenario');
  const fontScale = Number(params.get('fontScale') ?? 1);
  const previewAdapters = createPreviewAdapters(
    `fivefold-${scenarioName ?? 'preview'}`,
    fontScale,
  );
  const adapters =
    scenarioName === null
      ? previewAdapters
      : await loadScenario(scenarioName, previewAdapters);

  AppRegistry.registerComponent(
    'Preview',
    () => () => renderRoot(adapters, params),
  );
  AppRegistry.runApplication('Preview', {
    rootTag: document.getElementById('root'),
  });
}

startPreview();
