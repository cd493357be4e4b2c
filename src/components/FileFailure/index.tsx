import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { describeFileFailure } from '../../i18n/describeFileFailure';
import { StatusMessage } from '../StatusMessage';

export function FileFailure({ error }: { error: unknown }): ReactElement {
  const { t } = useTranslation();
  const failure = describeFileFailure(error, t);
  useAnnouncement(failure.title);
  return <StatusMessage iconColor="incorrect" {...failure} />;
}
