import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Section } from '@/components/Card';
import { RegionSheet } from '@/components/sheets/RegionSheet';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/tokens';
import { useUpdateSettings } from '@/context/app';
import { useLocalization } from '@/context/locale';
import { TOOL_CATEGORIES } from '@/tools/entries/entry';
import { ToolList, type ToolListProps } from './ToolList';
import { useToolCountry } from './useTools';

/** The selected country's money tools, by category. */
export function MoneyTools({ tools, onOpen }: ToolListProps): ReactNode {
  const { t } = useLocalization();
  const country = useToolCountry();
  const updateSettings = useUpdateSettings();
  const [isChoosingCountry, setIsChoosingCountry] = useState(false);
  return (
    <>
      <View style={styles.header}>
        <Text role="heading" variant="title">
          {t('picker.moneyTools')}
        </Text>
        <Button
          variant="plain"
          icon="globe-outline"
          label={t(`cldr.region.${country}`)}
          accessibilityHint={t('picker.changeCountry')}
          onPress={() => setIsChoosingCountry(true)}
          style={styles.country}
        />
      </View>
      {TOOL_CATEGORIES.map((category) => {
        const categoryTools = tools.filter((tool) => tool.category === category);
        return (
          categoryTools.length > 0 && (
            <Section key={category} title={t(`picker.category.${category}`)}>
              <ToolList tools={categoryTools} onOpen={onOpen} />
            </Section>
          )
        );
      })}
      {isChoosingCountry && (
        <RegionSheet
          title={t('field.country')}
          selectedId={country}
          onSelect={(toolCountry) => updateSettings({ toolCountry })}
          onClose={() => setIsChoosingCountry(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: -SPACING.sm,
  },
  country: { maxWidth: '100%' },
});
