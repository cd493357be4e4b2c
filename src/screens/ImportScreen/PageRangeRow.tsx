import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { DialogContent } from '../../components/DialogContent';
import { FieldError } from '../../components/FieldError';
import { ListRow } from '../../components/ListRow';
import { Stepper } from '../../components/Stepper';
import { WrappingRow } from '../../components/WrappingRow';
import type { PageRange } from '../../extraction/TextExtractor';
import { openDialog } from '../../store/dialogStore';

interface SheetProps {
  pageCount: number;
  initialRange: PageRange;
  onConfirm(range: PageRange): void;
}

function PageRangeSheet({
  pageCount,
  initialRange,
  onConfirm,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const [range, setRange] = useState(initialRange);
  const isReversed = range.first > range.last;
  return (
    <DialogContent title={t('import.pages')} message={t('import.pagesMessage')}>
      <View>
        {(['first', 'last'] as const).map(bound => (
          <ListRow key={bound} title={t(`import.${bound}Page`)}>
            <Stepper
              label={t(`import.${bound}Page`)}
              value={range[bound]}
              min={1}
              max={pageCount}
              onChange={page => setRange({ ...range, [bound]: page })}
            />
          </ListRow>
        ))}
        {isReversed && <FieldError message={t('import.pagesReversed')} />}
      </View>
      <WrappingRow>
        <Button
          variant="secondary"
          label={t('import.useAllPages')}
          onPress={() => onConfirm({ first: 1, last: pageCount })}
        />
        <Button
          label={t('common.done')}
          isDisabled={isReversed}
          onPress={() => onConfirm(range)}
        />
      </WrappingRow>
    </DialogContent>
  );
}

interface Props {
  pageCount: number;
  /** Undefined stands for all pages, here and in `onChange`. */
  pageRange: PageRange | undefined;
  onChange(pageRange: PageRange | undefined): void;
}

export function PageRangeRow({
  pageCount,
  pageRange,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();

  async function editPageRange(): Promise<void> {
    const range = await openDialog<PageRange>(
      close => (
        <PageRangeSheet
          pageCount={pageCount}
          initialRange={pageRange ?? { first: 1, last: pageCount }}
          onConfirm={close}
        />
      ),
      'bottom',
    );
    if (range) {
      const isWholeDocument = range.first === 1 && range.last === pageCount;
      onChange(isWholeDocument ? undefined : range);
    }
  }

  return (
    <ListRow
      title={t('import.pages')}
      subtitle={
        pageRange
          ? t('import.pageRange', { ...pageRange, pageCount })
          : t('import.allPages', { pageCount })
      }
      onPress={editPageRange}
    />
  );
}
