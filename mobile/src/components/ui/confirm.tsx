import { t } from '@lingui/core/macro';
import { Dialog } from 'heroui-native/dialog';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';

import { Button } from './button';
import { pauseTaps } from './tap-shield';
import { Text } from './text';

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

type Asked = Question & { resolve: (confirmed: boolean) => void };

const useAsked = create<{ asked: Asked | null }>(() => ({ asked: null }));

function answer(confirmed: boolean): void {
  useAsked.getState().asked?.resolve(confirmed);
  useAsked.setState({ asked: null });
}

/** Asks in a dialog. Anything but the confirming button answers `false`. */
export function confirm(question: Question): Promise<boolean> {
  answer(false);
  pauseTaps();
  return new Promise((resolve) => useAsked.setState({ asked: { ...question, resolve } }));
}

export function ConfirmHost(): ReactElement | null {
  const asked = useAsked((state) => state.asked);
  // A question that could not be drawn must not come back with the app.
  useEffect(() => () => answer(false), []);
  if (!asked) return null;
  return (
    <Dialog isOpen onOpenChange={(open) => !open && answer(false)} animation="disable-all">
      <Dialog.Portal>
        <Dialog.Overlay />
        <Dialog.Content
          isSwipeable={false}
          aria-label={asked.title}
          className="w-full max-w-sm gap-2 self-center"
        >
          <Text variant="heading" role="heading">
            {asked.title}
          </Text>
          <Text tone="muted">{asked.message}</Text>
          <View className="gap-2 pt-3">
            <Button
              label={asked.confirmLabel}
              variant={asked.destructive ? 'danger' : 'primary'}
              onPress={() => answer(true)}
            />
            <Button
              label={asked.cancelLabel ?? t`Cancel`}
              variant="secondary"
              onPress={() => answer(false)}
            />
          </View>
        </Dialog.Content>
      </Dialog.Portal>
    </Dialog>
  );
}
