import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { IconButton } from '../../components/IconButton';
import { PlusIcon, XIcon } from '../../components/icons';
import { TextField } from '../../components/TextField';
import {
  MAX_CHOICE_COUNT,
  MAX_CHOICE_LENGTH,
  MIN_CHOICE_COUNT,
} from '../../domain/limits';
import type { QuestionErrors } from '../../domain/questionValidation';
import { SIZE, SPACING } from '../../theme/tokens';
import { appendChoice, type EditorChoice } from './editorDraft';
import { RadioButton } from './RadioButton';
import { SuggestionChips } from './SuggestionChips';

interface Props {
  choices: EditorChoice[];
  errors: QuestionErrors | null;
  suggestions: string[];
  onChange(choices: EditorChoice[]): void;
}

export function ChoiceFields({
  choices,
  errors,
  suggestions,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [activeKey, setActiveKey] = useState<number | null>(null);
  const errorMessages = {
    required: t('editor.choiceRequired'),
    tooLong: t('editor.tooLong', { limit: MAX_CHOICE_LENGTH }),
    duplicate: t('editor.choiceDuplicate'),
  };

  function setChoiceText(key: number, text: string): void {
    onChange(
      choices.map(choice =>
        choice.key === key ? { ...choice, text } : choice,
      ),
    );
  }

  function markCorrect(key: number): void {
    onChange(
      choices.map(choice => ({ ...choice, isCorrect: choice.key === key })),
    );
  }

  function renderChoice(choice: EditorChoice, index: number): ReactElement {
    const { key, text, isCorrect } = choice;
    const number = index + 1;
    const error = errors?.choices[index];
    return (
      <View key={key} style={styles.choice}>
        <View style={styles.row}>
          <RadioButton
            label={t('editor.markCorrect', { number })}
            isSelected={isCorrect}
            onPress={() => markCorrect(key)}
          />
          <View style={styles.field}>
            <TextField
              multiline
              submitBehavior="blurAndSubmit"
              returnKeyType="done"
              autoCapitalize="none"
              label={t('editor.choice', { number })}
              placeholder={t('editor.choice', { number })}
              isMarkedCorrect={isCorrect}
              value={text}
              onFocus={() => setActiveKey(key)}
              onChangeText={newText => setChoiceText(key, newText)}
              error={error ? errorMessages[error] : undefined}
            />
          </View>
          <IconButton
            icon={XIcon}
            iconSize={SIZE.icon}
            color="secondaryText"
            label={t('editor.removeChoice', { number })}
            isDisabled={choices.length <= MIN_CHOICE_COUNT}
            onPress={() => onChange(choices.filter(other => other !== choice))}
          />
        </View>
        {key === activeKey && !isCorrect && suggestions.length > 0 && (
          <SuggestionChips
            suggestions={suggestions}
            onSelect={suggestion => setChoiceText(key, suggestion)}
          />
        )}
      </View>
    );
  }

  return (
    <>
      {errors?.correctChoice && (
        <FieldError message={t('editor.correctRequired')} />
      )}
      {choices.map(renderChoice)}
      {choices.length < MAX_CHOICE_COUNT && (
        <Button
          variant="plain"
          icon={PlusIcon}
          label={t('editor.addChoice')}
          onPress={() => onChange(appendChoice(choices))}
          style={styles.addButton}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  choice: { gap: SPACING.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    marginLeft: -SPACING.xs,
    marginRight: -SPACING.sm,
  },
  field: { flex: 1 },
  addButton: { alignSelf: 'flex-start', paddingHorizontal: SPACING.md - 2 },
});
