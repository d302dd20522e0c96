import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { Screen, ScreenScrollView } from '@/components/Screen';
import { ActionSheet } from '@/components/sheets/ActionSheet';
import { SPACING } from '@/constants/tokens';
import { useRecord } from '@/context/app';
import { useIsSubscriber } from '@/context/entitlement';
import { useLocalization } from '@/context/locale';
import type { SavedFormula } from '@/context/records/formulas';
import { FavouriteButton } from '@/features/tool-screen/FavouriteButton';
import type { Decimal } from '@/lib/decimal';
import { asNumber } from '@/lib/quantity';
import { FormulaRow } from './FormulaRow';
import { TOOL_ID, getRunHref, openEditor, useRequireSubscription } from './navigation';
import { useFormulaActions } from './useFormulaActions';

interface FormulasProps {
  sentValue?: Decimal;
}

function CreateButton({ sentValue }: FormulasProps): ReactNode {
  const { t } = useLocalization();
  const isSubscriber = useIsSubscriber();
  const requireSubscription = useRequireSubscription();
  const { checkCapacity } = useFormulaActions();
  const createFormula = (): void => {
    if (checkCapacity()) openEditor(sentValue ? { value: sentValue.toString() } : {});
  };
  return (
    <Button
      icon={isSubscriber ? 'add' : 'lock-closed'}
      label={t('formulas.create')}
      onPress={() => requireSubscription(createFormula)}
    />
  );
}

function FormulaSheet({
  formula,
  onClose,
}: {
  formula: SavedFormula;
  onClose: () => void;
}): ReactNode {
  const { t } = useLocalization();
  const requireSubscription = useRequireSubscription();
  const { deleteFormula } = useFormulaActions();
  return (
    <ActionSheet
      title={formula.name}
      actions={[
        {
          title: t('formulas.edit'),
          icon: 'create-outline',
          onPress: () => requireSubscription(() => openEditor({ id: formula.id })),
        },
        {
          title: t('common.delete'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: () => requireSubscription(() => deleteFormula(formula)),
        },
      ]}
      onClose={onClose}
    />
  );
}

function FormulaList({ sentValue }: FormulasProps): ReactNode {
  const { t, locale } = useLocalization();
  const { bottom } = useSafeAreaInsets();
  const isSubscriber = useIsSubscriber();
  const formulas = useRecord('formulas');
  const [selectedFormula, setSelectedFormula] = useState<SavedFormula>();
  const collator = new Intl.Collator(locale.language);
  const notices = (
    <View style={styles.notices}>
      {!isSubscriber && <Notice tone="warning" text={t('formulas.readOnly')} />}
      {sentValue && (
        <Notice tone="info" text={t('formulas.chooseForValue', { value: asNumber(sentValue) })} />
      )}
    </View>
  );
  return (
    <>
      <FlatList
        data={[...formulas].sort((first, second) => collator.compare(first.name, second.name))}
        ListHeaderComponent={!isSubscriber || sentValue ? notices : null}
        renderItem={({ item }) => (
          <FormulaRow
            formula={item}
            onRun={() => router.push(getRunHref(item.id, sentValue?.toString()))}
            onShowActions={() => setSelectedFormula(item)}
          />
        )}
        contentContainerStyle={styles.list}
      />
      <View style={[styles.footer, { paddingBottom: bottom + SPACING.md }]}>
        <CreateButton sentValue={sentValue} />
      </View>
      {selectedFormula && (
        <FormulaSheet formula={selectedFormula} onClose={() => setSelectedFormula(undefined)} />
      )}
    </>
  );
}

export function FormulasScreen({ sentValue }: FormulasProps): ReactNode {
  const { t } = useLocalization();
  const isEmpty = useRecord('formulas', (formulas) => formulas.length === 0);
  return (
    <Screen title={t('formulas.title')} action={<FavouriteButton toolId={TOOL_ID} />}>
      {isEmpty ? (
        <ScreenScrollView contentContainerStyle={styles.empty}>
          <EmptyState
            icon="flask-outline"
            title={t('formulas.emptyTitle')}
            hint={t('formulas.emptyHint')}
          >
            <CreateButton sentValue={sentValue} />
          </EmptyState>
        </ScreenScrollView>
      ) : (
        <FormulaList sentValue={sentValue} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1 },
  notices: { gap: SPACING.sm },
  list: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
