import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FileFailure } from '../../components/FileFailure';
import { Footer } from '../../components/Footer';
import { ProgressRing } from '../../components/ProgressRing';
import { Screen } from '../../components/Screen';
import { ScrollArea } from '../../components/ScrollArea';
import { TopBar } from '../../components/TopBar';
import type { RootScreenProps } from '../../navigation/routes';
import { useImportDraftStore } from '../../store/importDraftStore';
import { SPACING } from '../../theme/tokens';
import { StageList } from './StageList';
import { useGeneration } from './useGeneration';

const RING_DIAMETER = 184;

export function GenerationScreen({
  navigation,
}: RootScreenProps<'Generation'>): ReactElement {
  const { t } = useTranslation();
  const { stage, percent, failure, retry } = useGeneration();
  const { file, title } = useImportDraftStore();

  if (failure) {
    return (
      <Screen>
        <TopBar />
        <ScrollArea>
          <FileFailure error={failure.error} />
        </ScrollArea>
        <Footer>
          <Button
            label={t('import.chooseAnother')}
            onPress={() =>
              navigation.popTo('Import', { shouldOpenPicker: true })
            }
          />
          <Button
            variant="secondary"
            label={t('common.retry')}
            onPress={retry}
          />
        </Footer>
      </Screen>
    );
  }

  return (
    <Screen>
      <ScrollArea contentContainerStyle={styles.content}>
        <ProgressRing
          diameter={RING_DIAMETER}
          fraction={percent / 100}
          label={t('generation.title')}
        >
          <AppText variant="display" isScaleCapped>
            {t('common.percent', { value: percent })}
          </AppText>
        </ProgressRing>
        <View style={styles.heading}>
          <AppText role="heading" variant="title" isCentered>
            {t('generation.title')}
          </AppText>
          <AppText color="secondaryText" isCentered numberOfLines={2}>
            {file?.name ?? title}
          </AppText>
        </View>
        <StageList currentStage={stage} />
      </ScrollArea>
      <Footer>
        <Button
          variant="secondary"
          label={t('common.cancel')}
          onPress={navigation.goBack}
        />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: SPACING.xxl },
  heading: { gap: SPACING.sm },
});
