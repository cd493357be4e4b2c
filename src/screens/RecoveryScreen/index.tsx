import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { CircleAlertIcon } from '../../components/icons';
import { Screen } from '../../components/Screen';
import { ScrollArea } from '../../components/ScrollArea';
import { StatusMessage } from '../../components/StatusMessage';

export function RecoveryScreen({
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScrollArea>
        <StatusMessage
          icon={CircleAlertIcon}
          iconColor="incorrect"
          title={t('errors.render.title')}
          message={t('errors.render.message')}
        />
      </ScrollArea>
      <Footer>
        <Button
          label={t('common.backToLibrary')}
          onPress={resetErrorBoundary}
        />
      </Footer>
    </Screen>
  );
}
