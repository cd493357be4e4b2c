import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlameIcon } from '../icons';
import { StatTile } from '../StatTile';

export function StreakTile({ dayCount }: { dayCount: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <StatTile
      icon={FlameIcon}
      iconColor="flame"
      iconFill="highlight"
      value={t('progress.days', { count: dayCount })}
      label={t('progress.currentStreak')}
    />
  );
}
