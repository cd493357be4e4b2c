import { getQuizRowName, openSeededQuiz, type Tour } from './Tour';

export const tourLibrary: Tour = async context => {
  const { session, quiz, seedQuery, visitState } = context;
  const { t, page } = session;
  await session.launchApp(seedQuery);
  await session.getButton(t('review.start')).waitFor();
  await visitState('library');
  await session.swipeHorizontally(
    session.getButton(getQuizRowName(quiz)),
    -130,
  );
  await page.getByRole('dialog').waitFor();
  await visitState('library-delete');
  await session.closeDialog(t('common.cancel'));
  await session.getField(t('library.search')).fill('Algebra');
  await visitState('library-no-match');
  await session.openTab(t('progress.title'));
  await session.waitForText(t('progress.chartTitle'));
  await visitState('progress');
};

export const tourQuizDetail: Tour = async context => {
  const { session, quiz, visitState } = context;
  const { t, page } = session;
  await openSeededQuiz(context);
  await visitState('quiz-detail');
  await page.getByRole('switch', { name: t('quiz.hideAnswers') }).click();
  await visitState('quiz-detail-answers-hidden');
  await session.pressButton(t('quiz.rename'));
  await visitState('quiz-rename');
  await session.closeDialog(t('common.cancel'));
  await session.pressButton(t('quiz.exportPdf'));
  await visitState('quiz-export-pdf');
  await session.closeDialog(t('common.cancel'));

  await session.pressButton(t('quiz.addQuestion'));
  await visitState('editor-new');
  await session.pressButton(t('common.save'));
  await visitState('editor-invalid');
  await session.pressButton(t('common.back'));
  await session.pressButton(/^1 /);
  await visitState('editor');
  await session
    .getField(t('editor.choice', { number: 2 }))
    .fill(quiz.questions[0].choices[0].text);
  await session.pressButton(t('common.save'));
  await visitState('editor-duplicate-and-suggestions');
  await session.pressButton(t('common.back'));
  await visitState('editor-discard');
  await session.closeDialog(t('editor.discard'));

  await session.pressButton(t('share.title'));
  await visitState('quiz-share');
  const sharedQuiz = await session.downloadFile(new RegExp(t('share.quiz')));
  await session.pressButton(t('common.back'));
  await session.pressButton(t('library.import'));
  await session.chooseFile(t('import.chooseFile'), sharedQuiz);
  await session.getButton(t('import.addToLibrary')).waitFor();
  await visitState('import-shared-quiz');
};

export const tourSettings: Tour = async ({
  session,
  seedQuery,
  visitState,
}) => {
  const { t, page } = session;
  const reminderSwitch = page.getByRole('switch', {
    name: t('settings.reminder'),
  });
  await session.launchApp(seedQuery);
  await session.openTab(t('settings.title'));
  await visitState('settings');
  await page.context().grantPermissions([]);
  await reminderSwitch.click();
  await session.getButton(t('reminder.openSettings')).scrollIntoViewIfNeeded();
  await visitState('settings-reminder-denied');
  await page.context().grantPermissions(['notifications']);
  await reminderSwitch.click();
  await session.waitForText(t('settings.reminderTime'));
  await visitState('settings-reminder-on');

  const backup = await session.downloadFile(t('backup.create'));
  await session.pressButton(t('settings.reset'));
  await visitState('settings-reset');
  await session.closeDialog(t('settings.resetConfirm'));
  await session.chooseFile(t('backup.restore'), backup);
  await session.waitForText(t('backup.confirmTitle'));
  await visitState('settings-restore');
  await session.closeDialog(t('common.cancel'));
  await session.chooseFile(t('backup.restore'), {
    ...backup,
    bytes: backup.bytes.subarray(0, backup.bytes.length / 2),
  });
  await session.waitForText(t('fileFailures.backup-damaged.title'));
  await visitState('settings-restore-damaged');
  await session.closeDialog(t('common.ok'));

  await session.pressButton(t('settings.licences'));
  await visitState('licences');
  await session.pressButton(t('common.back'));
  await session.openTab(t('library.title'));
  await session.pressButton(t('library.import'));
  await session.chooseFile(t('import.chooseFile'), backup);
  await session.waitForText(t('import.backupTitle'));
  await visitState('import-backup');
};
