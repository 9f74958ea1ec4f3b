import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { Modal } from 'react-native-paper';
import { useStore } from 'zustand';

import { colors, radii, spacing } from '@/constants/theme';
import { dialogStore, type DialogRequest } from '@/lib/dialog';

import { Button } from './button';
import { Text } from './text';

function OpenDialog({ request }: { request: DialogRequest }): ReactNode {
  const { t } = useTranslation();
  const { title, message, notes, choices, cancelLabel, close } = request;
  const cancelDialog = () => close(null);

  useEffect(() => Keyboard.dismiss(), []);

  return (
    // Paper's Dialog is this Modal, but cannot translate the backdrop's label.
    <Modal
      visible
      onDismiss={cancelDialog}
      overlayAccessibilityLabel={t('common.dismissDialog')}
      contentContainerStyle={styles.dialog}
    >
      <ScrollView role="dialog" aria-label={title}>
        <View style={styles.content}>
          <Text role="heading" variant="header">
            {title}
          </Text>
          {message !== undefined && <Text color={colors.textSecondary}>{message}</Text>}
          {notes && (
            <View style={styles.notes}>
              {notes.map((note) => (
                <Text key={note} variant="label" color={colors.textSecondary}>
                  {note}
                </Text>
              ))}
            </View>
          )}
          <View style={styles.buttons}>
            {choices.map(({ label, variant, icon }, index) => (
              <Button key={label} {...{ label, variant, icon }} onPress={() => close(index)} />
            ))}
            <Button
              variant="text"
              label={cancelLabel ?? t('common.cancel')}
              onPress={cancelDialog}
            />
          </View>
        </View>
      </ScrollView>
    </Modal>
  );
}

/** Shows what `askChoice` and `askConfirmation` ask. Screen readers then skip `children`. */
export function DialogOutlet({ children }: { children: ReactNode }): ReactNode {
  const request = useStore(dialogStore, (state) => state.request);
  return (
    <>
      <View aria-hidden={Boolean(request)} collapsable={false} style={styles.screens}>
        {children}
      </View>
      {request && <OpenDialog request={request} />}
    </>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
  dialog: {
    maxHeight: '90%',
    marginHorizontal: spacing.xl,
    borderRadius: radii.section,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.sm, padding: 20, paddingBottom: spacing.md },
  notes: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.inset,
  },
  buttons: { gap: spacing.sm, marginTop: spacing.sm },
});
