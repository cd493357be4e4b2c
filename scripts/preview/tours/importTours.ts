import { SAMPLE_DOCUMENTS } from '../../../src/assets/samples';
import { MAX_REQUESTED_QUESTION_COUNT } from '../../../src/domain/limits';
import {
  createSamplePdf,
  createSampleTxt,
  createTxtFile,
  printPdfFile,
} from '../sampleFiles';
import type { Tour } from './Tour';

const ITALIAN_TEXT =
  'La cellula è la più piccola unità di ogni organismo vivente e contiene tutte le informazioni che sono necessarie per la sua vita. '.repeat(
    6,
  );

export const tourImport: Tour = async ({ session, visitState }) => {
  const { t, page, language } = session;
  const browser = page.context().browser()!;
  await session.launchApp();
  await session.waitForText(t('library.emptyTitle'));
  await visitState('library-empty');
  await session.openTab(t('progress.title'));
  await session.waitForText(t('progress.emptyTitle'));
  await visitState('progress-empty');
  await session.openTab(t('library.title'));
  await session.pressButton(t('library.import'));
  await visitState('import-no-file');

  const damagedPdf = { name: 'Notes.pdf', bytes: Buffer.from('%PDF-1.7\n1 0') };
  await session.chooseFile(t('import.chooseFile'), damagedPdf);
  await session.waitForText(t('fileFailures.corrupt.title'));
  await visitState('import-rejected');

  const scan = await printPdfFile(browser, 'Scan', '<hr>');
  await session.chooseFile(t('import.chooseAnother'), scan);
  await session.pressButton(t('import.generate'));
  await session.waitForText(t('fileFailures.no-text-layer.title'));
  await visitState('generation-failed');

  const italian = createTxtFile('La cellula', ITALIAN_TEXT);
  await session.chooseFile(t('import.chooseAnother'), italian);
  await session.pressButton(t('import.generate'));
  await session.waitForText(t('generation.otherLanguageTitle'));
  await visitState('generation-other-language');
  await session.closeDialog(t('common.cancel'));

  const pdf = await createSamplePdf(browser, language);
  await session.chooseFile(t('import.changeFileLabel'), pdf);
  const pagesRow = session.getButton(new RegExp(`^${t('import.pages')}`));
  await pagesRow.waitFor();
  await visitState('import-file-picked');
  await pagesRow.click();
  await visitState('import-page-range');
  await session.closeDialog(t('common.done'));

  await session.chooseFile(t('import.changeFileLabel'), createSampleTxt('es'));
  await session.waitForText(`${SAMPLE_DOCUMENTS.es.title}.txt`);
  await session
    .getField(t('import.questions'))
    .fill(String(MAX_REQUESTED_QUESTION_COUNT));
  await session.pressButton(t('import.generate'));
  await page.getByRole('dialog').waitFor();
  await visitState('generation-language-mismatch');
  await session.closeDialog(
    t('generation.useDetected', { detected: t('languages.es') }),
  );
  await session.getButton(t('quiz.start')).waitFor();
  await visitState('quiz-detail-shortfall');
};

export const tourFaults: Tour = async ({ session, seedQuery, visitState }) => {
  const { t, page, language } = session;
  await session.launchApp('?fault=stalled-extraction');
  await session.pressButton(t('library.import'));
  const pdf = await createSamplePdf(page.context().browser()!, language);
  await session.chooseFile(t('import.chooseFile'), pdf);
  await session.pressButton(t('import.generate'));
  await session.waitForText(t('generation.title'));
  await visitState('generation-running');

  await session.launchApp(`${seedQuery}&fault=stalled-reads`);
  await page.getByLabel(t('common.loading')).waitFor();
  await visitState('library-loading');
  await session.openTab(t('progress.title'));
  await visitState('progress-loading');

  await session.launchApp('?fault=failing-reads');
  await session.waitForText(t('errors.read.title'));
  await visitState('library-failed');

  await session.launchApp('?fault=failing-writes');
  await session.openTab(t('settings.title'));
  await session.pressButton(t('settings.reset'));
  await session.closeDialog(t('settings.resetConfirm'));
  await session.waitForText(t('errors.write'));
  await visitState('toast-failed-write');

  await session.launchApp('?fault=render-error');
  await session.openTab(t('settings.title'));
  await session.waitForText(t('errors.render.title'));
  await visitState('recovery');

  await session.launchApp('?fault=newer-database');
  await session.waitForText(t('errors.newerDatabase.title'));
  await visitState('database-newer');

  await session.launchApp('?fault=unopenable-database');
  await session.waitForText(t('errors.openDatabase.title'));
  await visitState('database-unopenable');
};
