import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useTheme } from '../../theme/ThemeProvider';
import { SIZE, SPACING } from '../../theme/tokens';
import { Footer } from '../Footer';
import { scrollContentStyle } from '../ScrollArea';

/** Room under the caret for the field's error or suggestions. */
const CARET_CLEARANCE = SIZE.touchTarget + SPACING.xxxl;

interface Props {
  children: ReactNode;
  footer: ReactNode;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

/** Keeps the focused field and the footer above the keyboard. */
export function KeyboardForm({
  children,
  footer,
  scrollRef,
}: Props): ReactElement {
  const { colors } = useTheme();
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + CARET_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={scrollContentStyle}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: bottomInset - SPACING.sm }}>
        <Footer
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
          style={{ backgroundColor: colors.backgroundBottom }}
        >
          {footer}
        </Footer>
      </KeyboardStickyView>
    </>
  );
}
