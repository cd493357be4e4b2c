import { createRoot } from 'react-dom/client';
import { App } from '../App';
import { loadFonts } from './loadFonts';
import { seedEmptyLibrary } from './seed/seedEmptyLibrary';
import { browserServices } from './services/browserServices';

async function startPreview(): Promise<void> {
  await loadFonts();
  if (new URLSearchParams(location.search).has('seed')) {
    await seedEmptyLibrary(browserServices);
  }
  createRoot(document.getElementById('root')!).render(
    <App services={browserServices} />,
  );
}

startPreview();
