import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { t } from '@lingui/core/macro';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './button';
import { FaultBoundary } from './fault-boundary';
import { pauseTaps } from './tap-shield';
import { Text } from './text';
import { useColor } from './theme';

const TOP_GAP = 28;
const FULL_HEIGHT = ['100%'];

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} opacity={0.55} />;
}

export interface SheetProps {
  open: boolean;
  onClose: () => void;
  title: string;
  children: ReactNode;
}

interface Layout {
  /** Fills the screen, so that nothing moves under a finger when the content grows or shrinks. */
  tall?: boolean;
  /** Stays at the foot of a tall sheet. */
  footer?: ReactNode;
}

/** A bottom sheet as tall as its content, which scrolls once it fills the screen. */
export function Sheet({ open, onClose, title, tall, footer, children }: SheetProps & Layout): ReactElement {
  const modal = useRef<BottomSheetModal>(null);
  // Dismissing a modal that is not showing leaves it unable to open again.
  const showing = useRef(false);
  const insets = useSafeAreaInsets();
  const surface = useColor('surface');
  const handle = useColor('border');

  useEffect(() => {
    if (open) {
      pauseTaps();
      modal.current?.present();
    } else if (showing.current) modal.current?.dismiss();
    showing.current = open;
  }, [open]);

  useEffect(() => {
    if (!open || Platform.OS !== 'android') return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => listener.remove();
  }, [open, onClose]);

  const dialog = { role: 'dialog', 'aria-label': title, 'aria-modal': true } as const;
  const wayOut = { label: t`Go back`, onPress: onClose };
  const heading = (
    <View className="flex-row items-center gap-3">
      <Text variant="heading" role="heading" className="flex-1">
        {title}
      </Text>
      <IconButton icon={X} label={t`Dismiss`} tone="muted" onPress={onClose} />
    </View>
  );

  return (
    <BottomSheetModal
      ref={modal}
      enableDynamicSizing={!tall}
      snapPoints={tall ? FULL_HEIGHT : undefined}
      onDismiss={() => {
        if (!showing.current) return;
        showing.current = false;
        onClose();
      }}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + TOP_GAP}
      enableContentPanningGesture={false}
      // The spare height kept for over-dragging is what a browser scrolls to when a field takes focus.
      enableOverDrag={false}
      overDragResistanceFactor={0}
      keyboardBlurBehavior="restore"
      animationConfigs={{ duration: 220 }}
      backdropComponent={Backdrop}
      backgroundStyle={{ backgroundColor: surface, borderRadius: 22 }}
      handleIndicatorStyle={{ backgroundColor: handle }}
    >
      {tall ? (
        <View {...dialog} className="flex-1" style={{ paddingBottom: insets.bottom }}>
          <View className="px-4 pb-2">{heading}</View>
          <FaultBoundary wayOut={wayOut}>
            <BottomSheetScrollView keyboardShouldPersistTaps="handled" style={{ flex: 1 }}>
              <View className="gap-3 px-4 pb-3">{children}</View>
            </BottomSheetScrollView>
            {footer && <View className="gap-2 border-t border-separator px-4 pt-2 pb-3">{footer}</View>}
          </FaultBoundary>
        </View>
      ) : (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View {...dialog} className="gap-3 px-4" style={{ paddingBottom: insets.bottom + 16 }}>
            {heading}
            <FaultBoundary wayOut={wayOut}>{children}</FaultBoundary>
          </View>
        </BottomSheetScrollView>
      )}
    </BottomSheetModal>
  );
}
