import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { MAX_TITLE_LENGTH } from '../../domain/limits';
import { validateTitle } from '../../domain/title';
import { Section } from '../Section';
import { TextField } from '../TextField';

interface Props extends Pick<TextInputProps, 'autoFocus' | 'onSubmitEditing'> {
  title: string;
  onChange(title: string): void;
}

export function TitleField({
  title,
  onChange,
  ...inputProps
}: Props): ReactElement {
  const { t } = useTranslation();
  const errorMessages = {
    required: t('quiz.titleRequired'),
    tooLong: t('editor.tooLong', { limit: MAX_TITLE_LENGTH }),
  };
  const error = validateTitle(title);
  return (
    <Section label={t('quiz.titleLabel')}>
      <TextField
        label={t('quiz.titleLabel')}
        returnKeyType="done"
        value={title}
        onChangeText={onChange}
        error={error ? errorMessages[error] : undefined}
        {...inputProps}
      />
    </Section>
  );
}
