import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import { loadFonts } from './loadFonts';

// Above the widest supported layout (834), there is space for the panel. The panel
// loads this same page in a phone-sized iframe, which takes the other branch.
const wideWindowQuery = window.matchMedia('(min-width: 900px)');
wideWindowQuery.addEventListener('change', () => window.location.reload());

await loadFonts();

if (wideWindowQuery.matches) {
  const { startPanel } = await import('./panel/startPanel');
  startPanel();
} else {
  // Skia reads CanvasKit when its module is evaluated, so the app is imported afterwards.
  await LoadSkiaWeb({ locateFile: () => canvasKitUrl });
  const { startApp } = await import('./startApp');
  await startApp();
}
