import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { DatabaseIcon } from '../../components/icons';
import { Screen } from '../../components/Screen';
import { ScrollArea } from '../../components/ScrollArea';
import { StatusMessage } from '../../components/StatusMessage';
import { NewerDatabaseError } from '../../database/NewerDatabaseError';

interface Props {
  /** Null while the database is opening. */
  error: Error | null;
  onRetry(): void;
}

export function LaunchScreen({ error, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  if (!error) {
    return <Screen />;
  }
  const cause =
    error instanceof NewerDatabaseError ? 'newerDatabase' : 'openDatabase';
  return (
    <Screen>
      <ScrollArea>
        <StatusMessage
          icon={DatabaseIcon}
          iconColor="warning"
          title={t(`errors.${cause}.title`)}
          message={t(`errors.${cause}.message`)}
        />
      </ScrollArea>
      <Footer>
        <Button label={t('common.retry')} onPress={onRetry} />
      </Footer>
    </Screen>
  );
}
