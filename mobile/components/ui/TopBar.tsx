/** The bar of a pushed screen: back, a centred title, and up to two icon buttons. */
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { Children, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Sizes, Spacing } from '@/constants/Layout';
import { useGoBack } from '@/hooks/useGoBack';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface TopBarProps {
  title?: string;
  /** Icon buttons for the right side. */
  children?: ReactNode;
}

export function TopBar({ title, children }: TopBarProps) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  // Both sides get the same width, which keeps the title centred.
  const width = Sizes.touch * Math.max(1, Children.toArray(children).length);
  return (
    <View style={styles.bar}>
      <View style={{ width }}>
        <IconButton icon={ChevronLeft} label={t('common.back')} onPress={goBack} />
      </View>
      {title !== undefined && (
        <AppText role="heading" variant="heading" numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
      )}
      <View style={[styles.actions, { width }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: Spacing.sm,
  },
  title: { flex: 1, textAlign: 'center' },
  actions: { flexDirection: 'row' },
});
