import { loadFonts } from './loadFonts';

// Above the widest supported layout (834), there is room for the panel. The panel
// loads this same page in a phone-sized iframe, which takes the other branch.
const wideWindowQuery = window.matchMedia('(min-width: 900px)');
wideWindowQuery.addEventListener('change', () => window.location.reload());

await loadFonts();

if (wideWindowQuery.matches) {
  const { startPanel } = await import('./panel/startPanel');
  startPanel();
} else {
  const { startApp } = await import('./startApp');
  await startApp();
}
