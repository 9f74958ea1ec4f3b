import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/icon-button';
import { colors, COMPACT_FONT_SCALE, fonts, radii, sizes, spacing } from '@/constants/theme';
import { MAX_QUERY_LENGTH } from '@/lib/search/results';

interface SearchHeaderProps {
  text: string;
  onTextChange: (text: string) => void;
  onSubmit: () => void;
}

/** The back button and the search field, where the map's search bar is. */
export function SearchHeader({ text, onTextChange, onSubmit }: SearchHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const inputRef = useRef<TextInput>(null);

  const clearText = () => {
    onTextChange('');
    inputRef.current?.focus();
  };

  return (
    <View style={[styles.header, { paddingTop: top + spacing.sm }]}>
      <IconButton
        icon={ChevronLeft}
        iconSize={26}
        label={t('common.back')}
        onPress={navigation.goBack}
      />
      <View style={styles.field}>
        <TextInput
          ref={inputRef}
          autoFocus
          role="searchbox"
          aria-label={t('map.search')}
          value={text}
          placeholder={t('map.search')}
          placeholderTextColor={colors.textCaption}
          cursorColor={colors.primary}
          maxLength={MAX_QUERY_LENGTH}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="search"
          onChangeText={onTextChange}
          onSubmitEditing={onSubmit}
          style={styles.input}
        />
        {text !== '' && (
          <IconButton
            icon={X}
            iconSize={20}
            color={colors.textCaption}
            label={t('search.clearText')}
            onPress={clearText}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 6,
    paddingRight: spacing.lg,
    paddingBottom: spacing.sm,
  },
  field: {
    flex: 1,
    height: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 2,
    borderColor: colors.primary,
    borderRadius: radii.full,
  },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: 0,
    paddingLeft: 14,
    paddingRight: spacing.xs,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
  },
});
