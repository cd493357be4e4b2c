import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTabBarInset } from '../../hooks/useBottomInset';
import { Button } from '../Button';
import { CircleAlertIcon } from '../icons';
import { ScrollArea } from '../ScrollArea';
import { Skeleton } from '../Skeleton';
import { StatusMessage } from '../StatusMessage';

interface Props {
  queries: Pick<UseQueryResult, 'isError' | 'refetch'>[];
  /** The height of each skeleton block, from the top. */
  skeletonHeights: number[];
}

/** What a screen shows until its reads succeed: a skeleton, or the failure. */
export function QueryFallback({
  queries,
  skeletonHeights,
}: Props): ReactElement {
  const { t } = useTranslation();
  const failedQueries = queries.filter(query => query.isError);
  return (
    <ScrollArea contentContainerStyle={{ paddingBottom: useTabBarInset() }}>
      {failedQueries.length === 0 ? (
        <Skeleton heights={skeletonHeights} />
      ) : (
        <StatusMessage
          icon={CircleAlertIcon}
          iconColor="incorrect"
          title={t('errors.read.title')}
          message={t('errors.read.message')}
        >
          <Button
            label={t('common.retry')}
            onPress={() => failedQueries.forEach(query => query.refetch())}
          />
        </StatusMessage>
      )}
    </ScrollArea>
  );
}
