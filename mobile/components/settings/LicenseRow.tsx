/** A row that names a work and its licence, and opens the licence's full text. */
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FormRow } from '@/components/form';
import { AppText, Rule, Sheet } from '@/components/ui';
import { Spacing } from '@/constants/Layout';
import licenses from './licenses.json';

interface LicenseRowProps {
  name: string;
  license: string;
  /** Indexes into `licenses.paragraphs`, which stores a paragraph once for all works that share it. */
  paragraphIndexes: number[];
}

export function LicenseRow({ name, license, paragraphIndexes }: LicenseRowProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FormRow label={name} hint={license} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={name} onClose={() => setIsOpen(false)}>
          <Rule />
          {/* Focusable, so that a hardware keyboard can scroll text that holds no control. */}
          <View tabIndex={0}>
            {paragraphIndexes.map((paragraphIndex, position) => (
              <AppText key={position} variant="note" style={styles.paragraph}>
                {licenses.paragraphs[paragraphIndex]}
              </AppText>
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  paragraph: { marginTop: Spacing.md },
});
