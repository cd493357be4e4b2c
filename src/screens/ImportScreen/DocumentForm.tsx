import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../../components/Button';
import { SparklesIcon } from '../../components/icons';
import { KeyboardForm } from '../../components/KeyboardForm';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Stepper } from '../../components/Stepper';
import { TitleField } from '../../components/TitleField';
import { LANGUAGES } from '../../domain/entities';
import {
  MAX_REQUESTED_QUESTION_COUNT,
  MIN_REQUESTED_QUESTION_COUNT,
} from '../../domain/limits';
import { validateTitle } from '../../domain/title';
import { LANGUAGE_NAMES } from '../../i18n/createI18n';
import type { RootNavigation } from '../../navigation/routes';
import {
  updateImportDraft,
  useImportDraftStore,
} from '../../store/importDraftStore';
import { PageRangeRow } from './PageRangeRow';
import { PrivacyLine } from './PrivacyLine';

const COUNT_RANGE = {
  min: MIN_REQUESTED_QUESTION_COUNT,
  max: MAX_REQUESTED_QUESTION_COUNT,
};

interface Props {
  fileCard: ReactElement;
  pageCount: number | null;
}

export function DocumentForm({ fileCard, pageCount }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const draft = useImportDraftStore();

  function startGeneration(): void {
    Keyboard.dismiss();
    navigation.navigate('Generation');
  }

  return (
    <KeyboardForm
      footer={
        <Button
          icon={SparklesIcon}
          label={t('import.generate')}
          isDisabled={validateTitle(draft.title) !== null}
          onPress={startGeneration}
        />
      }
    >
      {fileCard}
      <TitleField
        title={draft.title}
        onChange={title => updateImportDraft({ title })}
      />
      <RowGroup>
        <ListRow
          title={t('import.questions')}
          subtitle={t('import.questionRange', COUNT_RANGE)}
        >
          <Stepper
            {...COUNT_RANGE}
            label={t('import.questions')}
            value={draft.questionCount}
            onChange={questionCount => updateImportDraft({ questionCount })}
          />
        </ListRow>
        {pageCount !== null && pageCount > 1 && (
          <PageRangeRow
            pageCount={pageCount}
            pageRange={draft.pageRange}
            onChange={pageRange => updateImportDraft({ pageRange })}
          />
        )}
      </RowGroup>
      <SegmentedControl
        label={t('import.language')}
        values={LANGUAGES}
        selectedValue={draft.language}
        getLabel={language => LANGUAGE_NAMES[language]}
        onSelect={language => updateImportDraft({ language })}
      />
      <PrivacyLine />
    </KeyboardForm>
  );
}
