import { createRoot } from 'react-dom/client';
import { App } from '../App';
import { loadFonts } from './loadFonts';
import { LONG_TEXT_QUIZ } from './seed/longTextQuiz';
import { seedEmptyLibrary } from './seed/seedEmptyLibrary';
import { CELL_QUIZ } from './seed/seedQuizzes';
import { browserServices } from './services/browserServices';
import { FAULTS, injectFault } from './services/injectFault';

/** The address takes `?seed`, `?seed=long`, `?memory` and `?fault=NAME`. */
async function startPreview(): Promise<void> {
  const parameters = new URLSearchParams(location.search);
  await loadFonts();
  if (parameters.has('seed')) {
    const isLong = parameters.get('seed') === 'long';
    await seedEmptyLibrary(
      browserServices,
      isLong ? LONG_TEXT_QUIZ : CELL_QUIZ,
    );
  }
  const fault = FAULTS.find(name => name === parameters.get('fault'));
  createRoot(document.getElementById('root')!).render(
    <App
      services={fault ? injectFault(browserServices, fault) : browserServices}
    />,
  );
}

startPreview();
