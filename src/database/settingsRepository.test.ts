import { createRepositoryHarness } from '../../test/support/repositoryHarness';

let repository;

beforeEach(async () => {
  ({ repository } = await createRepositoryHarness());
});

it('starts with the defaults', async () => {
  expect(await repository.getSettings()).toEqual({
    uiLanguage: 'en',
    themeMode: 'system',
    defaultQuestionCount: 10,
    reminderEnabled: false,
    reminderTime: '19:00',
    hideAnswers: false,
  });
});

it('keeps both of two concurrent changes', async () => {
  await Promise.all([
    repository.updateSettings({ uiLanguage: 'de' }),
    repository.updateSettings({ hideAnswers: true }),
  ]);
  expect(await repository.getSettings()).toMatchObject({
    uiLanguage: 'de',
    hideAnswers: true,
  });
});

it.each([
  { defaultQuestionCount: 4 },
  { defaultQuestionCount: 51 },
  { reminderTime: '24:00' },
  { uiLanguage: 'it' },
])('rejects %j', async changes => {
  await expect(repository.updateSettings(changes)).rejects.toThrow('invalid');
});
