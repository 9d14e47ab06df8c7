import { createContext, useCallback, useContext, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { Button } from './Button';
import { useIsScreenLocked } from './screenLock';
import { Text } from './Text';
import { createStyles } from './theme';
import { radius, spacing } from './tokens';

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

interface ConfirmRequest extends ConfirmOptions {
  resolve: (isConfirmed: boolean) => void;
}

const ConfirmContext = createContext<Confirm | null>(null);

/** Returns a function that shows a dialog and resolves to whether the user confirmed. */
export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (!confirm) {
    throw new Error('useConfirm requires a DesignProvider ancestor');
  }
  return confirm;
}

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [requests, setRequests] = useState<ConfirmRequest[]>([]);
  const request = requests[0];
  const isScreenLocked = useIsScreenLocked();

  const confirm = useCallback<Confirm>(options => {
    Keyboard.dismiss();
    return new Promise(resolve => setRequests(queue => [...queue, { ...options, resolve }]));
  }, []);

  function resolveRequest(isConfirmed: boolean) {
    request?.resolve(isConfirmed);
    setRequests(queue => queue.filter(queued => queued !== request));
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && !isScreenLocked && (
        <Portal>
          {/* Paper's Dialog cannot translate the label of its backdrop. */}
          <Modal
            visible
            overlayAccessibilityLabel={t('common.close')}
            onDismiss={() => resolveRequest(false)}
            contentContainerStyle={styles.dialog}
          >
            <View role="alertdialog" aria-label={request.title} style={styles.content}>
              <ScrollView contentContainerStyle={styles.text}>
                <Text role="heading" variant="header">
                  {request.title}
                </Text>
                {request.message ? <Text color="textSecondary">{request.message}</Text> : null}
              </ScrollView>
              <Button
                variant={request.destructive ? 'danger' : 'primary'}
                label={request.confirmLabel}
                onPress={() => resolveRequest(true)}
                style={styles.confirmButton}
              />
              <Button
                variant="outline"
                label={request.cancelLabel ?? t('common.cancel')}
                onPress={() => resolveRequest(false)}
              />
            </View>
          </Modal>
        </Portal>
      )}
    </ConfirmContext>
  );
}

const useStyles = createStyles(({ colors }) => ({
  dialog: {
    maxHeight: '85%',
    marginHorizontal: spacing.xl,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  content: { flexShrink: 1, gap: spacing.sm, padding: spacing.xl },
  text: { gap: spacing.sm },
  confirmButton: { marginTop: spacing.md },
}));
