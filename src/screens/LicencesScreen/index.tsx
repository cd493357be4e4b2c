import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import libraryNotices from '../../assets/libraryNotices.json';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DialogContent } from '../../components/DialogContent';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { LEXICON_NOTICES } from '../../generation/lexiconNotices';
import { useBottomInset } from '../../hooks/useBottomInset';
import { openDialog } from '../../store/dialogStore';
import { SPACING } from '../../theme/tokens';

const NOTICES = [...LEXICON_NOTICES, ...libraryNotices];

export function LicencesScreen(): ReactElement {
  const { t } = useTranslation();

  function showNotice({ name, notice }: (typeof NOTICES)[number]): void {
    openDialog(
      close => (
        <DialogContent title={name}>
          <AppText variant="detail">{notice}</AppText>
          <Button label={t('common.close')} onPress={close} />
        </DialogContent>
      ),
      'bottom',
    );
  }

  return (
    <Screen>
      <TopBar title={t('settings.licences')} />
      <FlashList
        data={NOTICES}
        keyExtractor={notice => notice.name}
        contentContainerStyle={{ paddingBottom: useBottomInset() }}
        renderItem={({ item }) => (
          <Card style={styles.card}>
            <ListRow
              title={item.name}
              subtitle={item.licence}
              onPress={() => showNotice(item)}
            />
          </Card>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
});
