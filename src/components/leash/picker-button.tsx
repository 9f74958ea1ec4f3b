import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, radii, sizes, spacing } from '@/constants/theme';

export interface PickerProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

interface PickerButtonProps extends PickerProps {
  formatValue?: (value: string) => string;
  /** Returns why `draft` cannot be chosen, if it cannot. */
  findError?: (draft: string) => string | undefined;
  renderOptions: (draft: string, setDraft: (draft: string) => void) => ReactNode;
}

function PickerDialog({
  label,
  value,
  onChange,
  formatValue = String,
  findError,
  renderOptions,
  onClose,
}: PickerButtonProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(value);
  const error = findError?.(draft);

  const acceptDraft = () => {
    onChange(draft);
    onClose();
  };

  return (
    <Portal>
      <Dialog visible onDismiss={onClose} style={styles.dialog}>
        <View style={styles.header}>
          <Text role="heading" variant="rowTitle" color={colors.textSecondary}>
            {label}
          </Text>
          <Text variant="title" color={colors.primary}>
            {formatValue(draft)}
          </Text>
        </View>
        <ScrollView contentContainerStyle={styles.options}>
          {renderOptions(draft, setDraft)}
        </ScrollView>
        {error !== undefined && (
          <Text role="alert" variant="caption" color={colors.error} style={styles.error}>
            {error}
          </Text>
        )}
        <View style={styles.buttons}>
          <Button variant="text" label={t('common.cancel')} onPress={onClose} style={styles.grow} />
          <Button
            label={t('common.done')}
            isDisabled={error !== undefined}
            onPress={acceptDraft}
            style={styles.grow}
          />
        </View>
      </Dialog>
    </Portal>
  );
}

/** Shows a value, and opens a dialog in which it is changed. */
export function PickerButton(props: PickerButtonProps): ReactNode {
  const { label, value, formatValue = String } = props;
  const [isOpen, setIsOpen] = useState(false);

  const openDialog = () => {
    Keyboard.dismiss();
    setIsOpen(true);
  };

  return (
    <>
      <Touchable
        aria-label={`${label}, ${formatValue(value)}`}
        onPress={openDialog}
        style={styles.button}
      >
        <Text variant="caption">{label}</Text>
        <Text variant="button">{formatValue(value)}</Text>
      </Touchable>
      {isOpen && <PickerDialog {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    minWidth: '45%',
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
  },
  dialog: {
    maxHeight: '96%',
    marginVertical: 0,
    marginHorizontal: spacing.lg,
    borderRadius: radii.section,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginTop: 0,
    padding: spacing.lg,
    paddingBottom: spacing.md,
  },
  options: { paddingHorizontal: spacing.md },
  error: { paddingHorizontal: spacing.lg },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, padding: spacing.md },
  grow: { flexGrow: 1 },
});
