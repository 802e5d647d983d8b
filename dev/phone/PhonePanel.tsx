import { type ReactElement, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { ListGroup, ListRow, Sheet } from '@/components';
import { useServiceMutation } from '@/hooks/localData';
import { spacing, useTheme } from '@/theme';
import { PushSection } from '@dev/crew/PushSection';
import { BillingSection } from '@dev/panel/BillingSection';
import { loadSampleData } from '@dev/sampleData';

import { billing, crewDependencies } from './phoneApp';

/** The dev panel on a phone. Its button is in the page's right margin. */
export function PhonePanel(): ReactElement {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const sampleData = useServiceMutation(loadSampleData);
  return (
    <>
      <Pressable
        role="button"
        aria-label="Open dev panel"
        hitSlop={spacing.sm}
        style={[styles.handle, { backgroundColor: colors.fieldBorder }]}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title="Dev panel" onClose={() => setIsOpen(false)}>
        <ListGroup>
          <ListRow
            icon="albums"
            title="Load sample data"
            onPress={() => sampleData.mutate(undefined, { onSuccess: () => setIsOpen(false) })}
          />
        </ListGroup>
        <BillingSection billing={billing} />
        <PushSection push={crewDependencies.push} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  handle: { position: 'absolute', top: '45%', right: 2, width: 8, height: 64, borderRadius: 4 },
});
